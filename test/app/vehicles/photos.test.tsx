import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { advanceTime } from '../support/renderApp';
import { getButton, renderVehicleChoice } from './renderVehicleChoice';

async function openItemsSheet({ draft, uploadReply = { id: 'photo-1' } } = {}) {
  const app = await renderVehicleChoice({ draft, routes: { 'POST /photos': uploadReply } });
  await pressControl(/Describe your items/);
  await advanceTime(500);
  return app;
}

async function startPendingUpload() {
  let finishUpload;
  const reply = new Promise((resolve) => (finishUpload = () => resolve({ id: 'photo-1' })));
  const { services } = await openItemsSheet({ uploadReply: () => reply });
  await pressControl('Choose photos');
  const [, , reportProgress] = services.photos.sendFile.mock.lastCall;
  return { finishUpload, reportProgress };
}

test('the shrunk photo is sent with the token', async () => {
  const { services } = await openItemsSheet();

  await pressControl('Take a photo');

  const [request, uri] = services.photos.sendFile.mock.lastCall;
  expect([request.headers.get('Authorization'), uri]).toEqual([
    'Bearer token-1',
    'file:///sofa.heic.jpg',
  ]);
});

test('an upload shows its progress', async () => {
  const { reportProgress } = await startPendingUpload();

  await act(async () => reportProgress(0.4));

  expect(screen.getByLabelText('Uploading photo')).toHaveAccessibilityValue({ now: 40 });
});

test('Continue waits for an upload', async () => {
  await startPendingUpload();

  await pressControl('Done');
  await advanceTime(1_000);

  expect(getButton('Continue with van')).toBeDisabled();
});

test('a photo removed while uploading is not added when the upload finishes', async () => {
  const { finishUpload } = await startPendingUpload();
  await pressControl('Remove photo');

  finishUpload();
  await advanceTime(50);

  expect(screen.getByText('0 of 3')).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const { server } = await openItemsSheet({ uploadReply: buildRefusal(503, 'unavailable') });
  await pressControl('Choose photos');
  server.setReply('POST /photos', { id: 'photo-1' });

  await pressControl('Upload the photo again');

  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

test('the picker is limited to the remaining photos', async () => {
  const { services } = await openItemsSheet({ draft: { photoIds: ['a', 'b'] } });

  await pressControl('Choose photos');

  expect(services.photos.pickPhotos).toHaveBeenCalledWith('library', 1);
  expect(screen.queryByRole('button', { name: 'Choose photos' })).toBeNull();
});

test('a denied camera is explained, with a link to the settings', async () => {
  const { services } = await openItemsSheet();
  services.photos.pickPhotos.mockResolvedValue('denied');

  await pressControl('Take a photo');

  expect(getButton('Open settings')).toBeOnTheScreen();
});
