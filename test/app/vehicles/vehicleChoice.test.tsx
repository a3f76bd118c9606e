import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal, failConnection, withholdReply } from '../support/fakeServer';
import { DROPOFF, QUOTE } from '../support/quotes';
import { advanceTime } from '../support/renderApp';
import { getButton, getOption, renderVehicleChoice } from './renderVehicleChoice';

const WITHOUT_VAN = { ...QUOTE, vehicles: QUOTE.vehicles.filter(({ code }) => code !== 'van') };

test('the van is preselected, with both prices and its pickup estimate', async () => {
  await renderVehicleChoice();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    /Van.*6 min away.*132\.25.*115\.00.*before VAT/,
  );
});

test('a vehicle with no driver online can still be booked', async () => {
  await renderVehicleChoice();

  fireEvent.press(getOption(/No driver online/));

  expect(getButton('Continue with box truck')).toBeEnabled();
});

test('the smallest vehicle is preselected when the van is not offered', async () => {
  await renderVehicleChoice({ routes: { 'POST /quotes': WITHOUT_VAN } });

  expect(getOption(/Pickup truck/)).toBeChecked();
});

test('a chosen vehicle that is no longer offered is not replaced unasked', async () => {
  await renderVehicleChoice({
    draft: { vehicleCode: 'van' },
    routes: { 'POST /quotes': WITHOUT_VAN },
  });

  expect(getButton('Continue')).toBeDisabled();
});

test('a straight-line quote is labelled as estimated', async () => {
  await renderVehicleChoice({ routes: { 'POST /quotes': { ...QUOTE, estimated: true } } });

  expect(screen.getByText('12.3 km · estimated')).toBeOnTheScreen();
});

test('swapping the stops requests the reverse trip', async () => {
  const { server } = await renderVehicleChoice();

  await pressControl('Swap pickup and drop-off');

  expect(server.getRequests('POST /quotes').at(-1).body.pickup.lat).toBe(DROPOFF.lat);
});

test('a refused quote can be retried', async () => {
  const routes = { 'POST /quotes': buildRefusal(503, 'service_unavailable') };
  const { server } = await renderVehicleChoice({ routes });
  server.setReply('POST /quotes', QUOTE);

  await pressControl('Try again');

  expect(getButton('Continue with van')).toBeEnabled();
});

test('a failed refresh keeps the prices', async () => {
  const { server } = await renderVehicleChoice();
  server.setReply('POST /quotes', buildRefusal(503, 'service_unavailable'));

  await advanceTime(30_100);

  expect(server.getRequests('POST /quotes')).toHaveLength(2);
  expect(getOption(/132\.25/)).toBeOnTheScreen();
});

test('Continue waits for the price that includes a new loader', async () => {
  const { server } = await renderVehicleChoice();
  server.setReply('POST /quotes', withholdReply);

  await pressControl('More: loaders');

  expect(getButton('Continue with van')).toBeDisabled();
});

test('prices without the loader are removed when the new quote fails', async () => {
  const { server } = await renderVehicleChoice();
  server.setReply('POST /quotes', failConnection);

  await pressControl('More: loaders');

  expect(screen.queryByRole('radio')).toBeNull();
});
