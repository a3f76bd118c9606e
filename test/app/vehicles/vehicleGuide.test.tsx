import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { getButton, renderVehicleChoice } from './renderVehicleChoice';

const CATALOG = {
  items: [
    { code: 'sofa', name: 'Sofa' },
    { code: 'box', name: 'Box' },
  ],
  homeSizes: [{ code: 'studio', name: 'Studio', itemCounts: { sofa: 1, box: 12 } }],
};

const BOX_RECOMMENDATION = {
  vehicleCode: 'box',
  vehicles: [
    { code: 'pickup', fillPercent: 300, tooShort: true, fits: false },
    { code: 'van', fillPercent: 113, tooShort: false, fits: false },
    { code: 'box', fillPercent: 38, tooShort: false, fits: true },
  ],
};

function renderWithItems(itemCounts, recommendation = BOX_RECOMMENDATION) {
  return renderVehicleChoice({
    draft: { itemCounts },
    routes: { 'GET /item-catalog': CATALOG, 'POST /vehicle-recommendations': recommendation },
  });
}

test('a home size fills in its items', async () => {
  const { server } = await renderWithItems({});
  await pressControl(/Which vehicle/);

  await pressControl('Studio', 'radio');

  const [request] = server.getRequests('POST /vehicle-recommendations');
  expect(request.body).toEqual({ itemCounts: { sofa: 1, box: 12 } });
});

test('removing the last item removes the recommendation', async () => {
  await renderWithItems({ sofa: 1 });
  await pressControl(/Which vehicle/);

  await pressControl('Fewer: Sofa');

  expect(screen.queryByText('Best fit: Box truck')).toBeNull();
});

test('a load that no vehicle holds has no vehicle to choose', async () => {
  await renderWithItems({ sofa: 40 }, { ...BOX_RECOMMENDATION, vehicleCode: null });

  await pressControl(/Which vehicle/);

  expect(screen.getByText(/will not fit in one trip/)).toBeOnTheScreen();
  expect(getButton('Continue')).toBeDisabled();
});

test('Vehicle choice warns when the selected vehicle is too small', async () => {
  await renderWithItems({ sofa: 6 });

  expect(screen.getByText('Your items may not fit in this vehicle.')).toBeOnTheScreen();
});
