import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

import {
  type LocalNotification,
  NOTIFICATION_SCREENS,
  type NotificationService,
  type NotificationTarget,
} from '../notifications';

/** The drawable that plugins/withNotificationIcon.js adds. */
const ANDROID_ICON_NAME = 'ic_notification';

const isAuthorized = (settings: NotificationSettings) =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, Notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

function readTarget(notification: Notification | undefined): NotificationTarget | undefined {
  const screen = NOTIFICATION_SCREENS.find((name) => name === notification?.data?.screen);
  const orderId = notification?.data?.orderId;
  return screen && typeof orderId === 'string' ? { screen, orderId } : undefined;
}

async function showNotification({ id, title, body, channel, target }: LocalNotification) {
  // Creating a channel again only renames it, so its name follows the app's language.
  await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH, sound: 'default' });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      channelId: channel.id,
      smallIcon: ANDROID_ICON_NAME,
      color: colors.primary,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: target.orderId },
  });
}

/** Call while the entry module loads: Android runs the background handler without any view. */
export function createNotifeeService(): NotificationService {
  let pressListener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;
  let wasLaunchRead = false;

  function reportPress(target: NotificationTarget | undefined) {
    if (!target) return;
    pendingTarget = pressListener ? undefined : target;
    pressListener?.(target);
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) reportPress(readTarget(detail.notification));
  }

  /** Android reads it from the current activity, which may not exist while the module loads. */
  async function reportLaunchPress() {
    if (wasLaunchRead) return;
    wasLaunchRead = true;
    reportPress(readTarget((await notifee.getInitialNotification())?.notification));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    isPermitted: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    show: showNotification,
    dismiss: (id) => notifee.cancelNotification(id),
    dismissAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      pressListener = listener;
      reportPress(pendingTarget);
      void reportLaunchPress();
      return () => (pressListener = undefined);
    },
  };
}
