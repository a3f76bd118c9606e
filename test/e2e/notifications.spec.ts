import type { Page } from '@playwright/test';

import { getBubble, waitForSocket } from './support/chat';
import { expect, test } from './support/fixtures';

// The server waits this long for the app to acknowledge a change before it sends an SMS.
const ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 10;

declare global {
  var shownNotifications: Notification[];
}

/** Runs in the page. The browser's notifications are out of a test's reach. */
function recordNotifications() {
  globalThis.shownNotifications = [];
  globalThis.Notification = class extends Notification {
    constructor(title: string, options?: NotificationOptions) {
      super(title, options);
      shownNotifications.push(this);
    }
  };
}

function hidePage(page: Page) {
  return page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Resolves when the server answers an event of the app: `43` starts Socket.IO's answer. */
async function waitForOrderAcknowledgement(page: Page) {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('43'));
}

test('without permission a status change is a toast that opens the order', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  const order = await customer.createOrder();
  await Promise.all([waitForSocket(page), app.open('/account', customer)]);

  await drivers.acceptOrder(order.id);
  await page.getByText(t('notifications.changes.assigned.title')).click();

  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}/tracking$`));
});

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('a message in the background is a notification that opens the chat', async ({
    app,
    page,
    customer,
    drivers,
  }) => {
    const order = await customer.createOrder({ status: 'assigned' });
    await page.addInitScript(recordNotifications);
    await Promise.all([waitForSocket(page), app.open('/account', customer)]);
    await hidePage(page);

    await drivers.sendMessage(order.id, 'I am at the gate');
    await page.waitForFunction(() => shownNotifications[0]?.body === 'I am at the gate');
    await page.evaluate(() => shownNotifications[0]?.dispatchEvent(new Event('click')));

    await expect(getBubble(page, 'I am at the gate')).toBeVisible();
  });

  test('only the change that the app missed is sent by SMS', async ({
    app,
    page,
    customer,
    drivers,
    clock,
    server,
  }) => {
    const order = await customer.createOrder();
    const acknowledgement = waitForOrderAcknowledgement(page);
    await Promise.all([waitForSocket(page), app.open('/account', customer)]);
    await drivers.acceptOrder(order.id);
    await acknowledgement;
    await clock.advanceSeconds(ACKNOWLEDGEMENT_TIMEOUT_SECONDS);
    expect((await server.readLatestSms(customer.phone)).text).not.toContain('driver');

    await page.goto('about:blank');
    await drivers.advanceOrder(order.id, 'arrived_pickup');
    await clock.advanceSeconds(ACKNOWLEDGEMENT_TIMEOUT_SECONDS);

    await expect
      .poll(async () => (await server.readLatestSms(customer.phone)).text)
      .toContain('your driver has arrived');
  });
});
