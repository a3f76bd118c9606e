import type { NotificationTarget } from '@/services/notifications';

import { navigationRef } from './navigationRef';

const STATUS_SCREENS = ['OrderDetail', 'PayOrder', 'Rate', 'Searching', 'Tracking'];

/** Whether the current screen itself shows the message or the status change. */
export function isTargetVisible({ screen, orderId }: NotificationTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  const isOfOrder = route?.params && 'orderId' in route.params && route.params.orderId === orderId;
  if (!isOfOrder) return false;
  return screen === 'Chat' ? route.name === 'Chat' : STATUS_SCREENS.includes(route.name);
}
