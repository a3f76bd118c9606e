import {
  getBubble,
  getMessageField,
  queueMessage,
  sendMessage,
  waitForSocket,
} from '../e2e/support/chat';
import { DRIVER_NAMES } from '../e2e/support/sampleData';
import { describeInBothLanguages, expect, test } from './support/scenario';

const CONVERSATIONS = {
  en: {
    greeting: 'Hello, I am on my way.',
    floor: 'Third floor',
    question: 'Is there a lift?',
    answer: 'Yes, by the main entrance. The sofa fits upright.',
    otherLanguage: 'تمام، أنا عند البوابة رقم 2. إذا ما لقيت موقف بوقف قدام العمارة.',
  },
  ar: {
    greeting: 'السلام عليكم، أنا في الطريق.',
    floor: 'الدور الثالث',
    question: 'فيه مصعد؟',
    answer: 'إيه، عند المدخل الرئيسي. الكنبة تدخل واقفة.',
    otherLanguage: 'OK, I am at gate 2. If there is no parking I will stop in front.',
  },
};
const LONGEST_DRIVER_NAME = 'Abdulrahman bin Abdulaziz Al-Mutairi';

describeInBothLanguages((language) => {
  const text = CONVERSATIONS[language];
  const driverName = DRIVER_NAMES[language];

  test('conversation', async ({ app, page, customer, drivers, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned', driverName });
    await app.open(`/orders/${order.id}/chat`, customer);
    await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
    await capture('empty');

    await drivers.sendMessage(order.id, text.greeting);
    await sendMessage(page, t, text.floor);
    await expect.poll(() => drivers.listReceivedMessages(order.id)).toHaveLength(1);
    await drivers.runAction(order.id, 'read');
    await drivers.sendMessage(order.id, text.question);
    await sendMessage(page, t, text.answer);
    await capture('conversation');

    await drivers.sendMessage(order.id, text.otherLanguage);
    await getMessageField(page, t).fill(`${text.answer} `.repeat(25));
    await capture('too-long');

    await app.goOffline();
    await queueMessage(page, t, text.floor);
    await getMessageField(page, t).fill(text.answer);
    await capture('offline');

    await drivers.runAction(order.id, 'withdraw');
    await app.goOnline();
    await expect(page.getByText(t('chat.states.without_driver'))).toBeVisible();
    await expect(page.getByText(t('chat.statuses.failed'))).toBeVisible();
    await capture('without-driver');

    await drivers.acceptOrder(order.id, LONGEST_DRIVER_NAME);
    await expect(page.getByText(t('chat.driverChanged'))).toBeVisible();
    await expect(page.getByText(t('notifications.changes.assigned.title'))).toBeHidden();
    await capture('driver-changed');
  });

  test('loading, error and closed', async ({
    app,
    page,
    customer,
    drivers,
    clock,
    server,
    t,
    capture,
  }) => {
    const order = await customer.createOrder({ status: 'in_transit', driverName });
    await drivers.sendMessage(order.id, text.greeting);
    await drivers.advanceOrder(order.id, 'delivered');
    await expect.poll(async () => (await customer.getOrder(order.id)).status).toBe('completed');
    await customer.api.put(`/orders/${order.id}/rating`, { stars: 5 });
    await clock.advanceSeconds(25 * 60 * 60);
    const messagesUrl = `${server.urls.api}/orders/*/messages*`;

    await page.route(messagesUrl, () => undefined);
    await app.open(`/orders/${order.id}/chat`, customer);
    await expect(page.getByText(driverName)).toBeVisible();
    await capture('loading');

    await page.route(messagesUrl, (route) => route.fulfill({ status: 502 }));
    await page.reload();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('error');

    await page.unrouteAll();
    await page.getByRole('button', { name: t('common.retry') }).click();
    await expect(getBubble(page, text.greeting)).toBeVisible();
    await capture('closed');
  });

  test('toast and unread badge', async ({ app, page, customer, drivers, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned', driverName });
    await Promise.all([waitForSocket(page), app.open('/', customer)]);
    await drivers.sendMessage(order.id, text.otherLanguage);
    await expect(page.getByText(t('notifications.messageTitle'))).toBeVisible();
    await capture('toast');
  });
});
