import { getBubble, getMessageField, queueMessage, sendMessage } from './support/chat';
import { describeInBothLanguages, expect, test } from './support/fixtures';

describeInBothLanguages(() => {
  test('acceptance 9: a message reaches the driver once, and the reply appears', async ({
    app,
    page,
    customer,
    drivers,
    t,
  }) => {
    const order = await customer.createOrder({ status: 'assigned' });
    await app.open(`/orders/${order.id}/tracking`, customer);
    await page.getByRole('button', { name: t('chat.title') }).click();

    await sendMessage(page, t, 'Third floor');
    await expect(getBubble(page, 'Third floor')).toHaveAccessibleName(
      new RegExp(`${t('chat.statuses.sent')}$`),
    );
    await drivers.sendMessage(order.id, 'Is there a lift?');

    await expect(getBubble(page, 'Is there a lift?')).toBeVisible();
    expect(await drivers.listReceivedMessages(order.id)).toEqual(['Third floor']);
  });
});

test('a quick reply follows the status, and shows when it is read', async ({
  app,
  page,
  customer,
  drivers,
}) => {
  const order = await customer.createOrder({ status: 'assigned' });
  await app.open(`/orders/${order.id}/chat`, customer);
  await expect(page.getByRole('button', { name: 'Where are you?' })).toBeVisible();

  await drivers.advanceOrder(order.id, 'arrived_pickup');
  await page.getByRole('button', { name: 'Coming down' }).click();
  await expect.poll(() => drivers.listReceivedMessages(order.id)).toEqual(['Coming down']);
  await drivers.runAction(order.id, 'read');

  await expect(getBubble(page, 'Coming down')).toHaveAccessibleName(/Read$/);
});

test('messages written offline survive a restart and arrive once, in order', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  const order = await customer.createOrder({ status: 'assigned' });
  await app.open(`/orders/${order.id}/chat`, customer);
  await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
  await app.goOffline();
  await queueMessage(page, t, 'Gate 2');
  await queueMessage(page, t, 'Ring twice');
  await drivers.sendMessage(order.id, 'Which gate?');

  await app.open(`/orders/${order.id}/chat`);
  await expect(getBubble(page, 'Ring twice')).toContainText(t('chat.statuses.queued'));
  await app.goOnline();

  await expect.poll(() => drivers.listReceivedMessages(order.id)).toEqual(['Gate 2', 'Ring twice']);
  // The list is inverted, so the newest message comes first in the page.
  await expect(page.getByRole('article')).toContainText(['Ring twice', 'Gate 2', 'Which gate?']);
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('the unread count clears when the chat is opened', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  const order = await customer.createOrder({ status: 'assigned' });
  await drivers.sendMessage(order.id, 'On my way');
  await app.open(`/orders/${order.id}/tracking`, customer);

  await page.getByRole('button', { name: t('tracking.chatUnread', { unreadCount: 1 }) }).click();
  await expect(getBubble(page, 'On my way')).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(page.getByRole('button', { name: t('chat.title'), exact: true })).toBeVisible();
});

test('the chat is read-only 24 hours after the order ends', async ({
  app,
  page,
  customer,
  clock,
  t,
}) => {
  const order = await customer.createOrder({ status: 'completed' });
  await clock.advanceSeconds(24 * 60 * 60);

  await app.open(`/orders/${order.id}/chat`, customer);

  await expect(page.getByText(t('chat.states.closed'))).toBeVisible();
  await expect(getMessageField(page, t)).toBeHidden();
});
