import type { TFunction } from 'i18next';

import type { LocalNotification } from '@/services/notifications';
import type { Message, OrderStatusEvent } from '@/store/api/generated';

import { getLiveOrderScreen } from '../orders/status';

export const getChatNotificationId = (orderId: string) => `chat-${orderId}`;

/** Returns the name of the change, or undefined for one that is no news to the customer. */
function getChangeName({ status, previousStatus }: OrderStatusEvent) {
  if (status === previousStatus || status === 'pending_payment' || status === 'abandoned') return;
  if (status === 'searching') return previousStatus === 'assigned' ? 'driverWithdrew' : undefined;
  return status;
}

export function describeStatusChange(
  event: OrderStatusEvent,
  t: TFunction,
): LocalNotification | undefined {
  const changeName = getChangeName(event);
  if (!changeName) return undefined;
  const { orderId, status } = event;
  return {
    id: `order-${orderId}`,
    title: t(`notifications.changes.${changeName}.title`),
    body: t(`notifications.changes.${changeName}.body`),
    channel: { id: 'orders', name: t('notifications.channels.orders') },
    target: { orderId, screen: getLiveOrderScreen(status) },
  };
}

export function describeChatMessage({ orderId, body }: Message, t: TFunction): LocalNotification {
  return {
    id: getChatNotificationId(orderId),
    title: t('notifications.messageTitle'),
    body,
    channel: { id: 'messages', name: t('notifications.channels.messages') },
    target: { orderId, screen: 'Chat' },
  };
}
