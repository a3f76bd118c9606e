import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/controls';
import { buildRefusal, failConnection, PROFILE } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

const renderSetup = (saveReply) =>
  renderApp({ routes: { 'GET /me': buildRefusal(403, 'profile_required'), 'PUT /me': saveReply } });

test('a blank name is explained and not sent', async () => {
  const { server } = await renderSetup(PROFILE);
  await fillField('Full name', '   ');

  await pressControl('Get started');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /me')).toEqual([]);
});

test('saving opens the app in the chosen language', async () => {
  const { server } = await renderSetup(({ body }) => {
    server.setReply('GET /me', { ...PROFILE, ...body });
    return { ...PROFILE, ...body };
  });
  await fillField('Full name', 'نورة');
  await pressControl('العربية', 'radio');

  await pressControl('ابدأ');

  expect(await screen.findByRole('tab', { name: 'طلباتي' })).toBeOnTheScreen();
});

test('a failed save keeps the name', async () => {
  await renderSetup(failConnection);
  await fillField('Full name', 'Noura');

  await pressControl('Get started');

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Noura');
});

test('the name survives a failed refresh of the profile', async () => {
  const { server } = await renderSetup(PROFILE);
  await fillField('Full name', 'Noura');
  server.setReply('GET /me', failConnection);

  await pressControl('العربية', 'radio');

  expect(screen.getByLabelText('الاسم الكامل')).toHaveDisplayValue('Noura');
});
