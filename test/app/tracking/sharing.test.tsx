import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { ORDER_PATH, renderTracking } from './support';

const LINK_PATH = `${ORDER_PATH}/share-link`;
const LINK = { url: 'https://humula.test/share/abc' };

test('the link goes to the share sheet', async () => {
  const { services } = await renderTracking({ [`PUT ${LINK_PATH}`]: LINK });

  await pressControl('Share the move');
  await pressControl('Share link');

  expect(services.textSharing.shareText).toHaveBeenCalledWith(
    `Follow my move on Humula:\n${LINK.url}`,
  );
});

test('a failure to stop sharing is shown', async () => {
  await renderTracking({
    [`GET ${LINK_PATH}`]: LINK,
    [`DELETE ${LINK_PATH}`]: buildRefusal(503, 'service_unavailable', 'Try again shortly.'),
  });

  await pressControl('Share the move');
  await pressControl('Stop sharing');

  expect(screen.getByText('Try again shortly.')).toBeOnTheScreen();
});

test('sharing is disabled while offline', async () => {
  const { services } = await renderTracking();
  await pressControl('Share the move');

  await services.network.setConnected(false);

  expect(screen.getByRole('button', { name: 'Share link' })).toBeDisabled();
});
