import type { Unsubscribe } from './types';

export const NOTIFICATION_SCREENS = ['Chat', 'OrderDetail', 'Searching', 'Tracking'] as const;

/** The screen that a press on a notification opens. */
export type NotificationTarget = { screen: (typeof NOTIFICATION_SCREENS)[number]; orderId: string };

export interface LocalNotification {
  /** A notification replaces the earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel, which the customer can silence in the system settings. */
  channel: { id: string; name: string };
  target: NotificationTarget;
}

/** The system's notification centre. */
export interface NotificationService {
  isPermitted(): Promise<boolean>;
  /** Resolves to whether notifications are permitted afterwards. */
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** The listener also receives the last press from before it subscribed, such as at launch. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}
