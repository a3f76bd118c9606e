import { getBubble, getMessageField, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { getButton } from './support/places';

test('after a server restart mid-delivery the app catches up and shows each message once', async ({
  app,
  page,
  customer,
  drivers,
  server,
  t,
}) => {
  const order = await customer.createOrder({ status: 'loading' });
  await app.open(`/orders/${order.id}/tracking`, customer);
  await page.getByRole('button', { name: t('chat.title') }).click();
  await sendMessage(page, t, 'Before the restart');
  await expect(getBubble(page, 'Before the restart')).toHaveAccessibleName(/Sent$/);

  await server.stopApi();
  await getMessageField(page, t).fill('During the restart');
  // The button is "Send when online" once a request has failed, and "Send" until then.
  await page.getByRole('button', { name: /^Send/, disabled: false }).click();
  await expect(getBubble(page, 'During the restart')).toHaveAccessibleName(/Waiting to send$/);
  await server.startApi();
  await drivers.sendMessage(order.id, 'After the restart');
  await drivers.advanceOrder(order.id, 'in_transit');

  await expect(getBubble(page, 'During the restart')).toHaveAccessibleName(/Sent$/);
  await expect(getBubble(page, 'After the restart')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect
    .poll(() => drivers.listReceivedMessages(order.id))
    .toEqual(['Before the restart', 'During the restart']);
  await getButton(page, t('common.back')).click();
  await expect(page.getByRole('heading', { name: t('tracking.titles.in_transit') })).toBeVisible();
});
