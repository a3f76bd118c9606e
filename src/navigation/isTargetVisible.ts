import type { NotificationTarget } from '@/services/notifications';

import { navigationRef } from './navigationRef';

/** Whether the current screen shows the news itself: Chat a message, any other its order's status. */
export function isTargetVisible({ screen, orderId }: NotificationTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  const isOfOrder = route?.params && 'orderId' in route.params && route.params.orderId === orderId;
  return Boolean(isOfOrder) && (screen === 'Chat') === (route?.name === 'Chat');
}
