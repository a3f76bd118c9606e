import type { NotificationService, NotificationTarget } from '@/services/notifications';

/** Stands in for Notifee with the browser's own notifications, which appear while the tab is hidden. */
export function createBrowserNotifications(): NotificationService {
  const notificationsById = new Map<string, Notification>();
  let pressListener: ((target: NotificationTarget) => void) | undefined;

  return {
    isPermitted: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async show({ id, title, body, target }) {
      const notification = new Notification(title, { body, tag: id });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        pressListener?.(target);
      });
      notificationsById.set(id, notification);
    },
    dismiss: async (id) => notificationsById.get(id)?.close(),
    dismissAll: async () => notificationsById.forEach((notification) => notification.close()),
    onPress(listener) {
      pressListener = listener;
      return () => (pressListener = undefined);
    },
  };
}
