import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { describeChatMessage, describeStatusChange } from '@/features/notifications/content';
import { useIsForeground } from '@/hooks/app/useIsForeground';
import { isTargetVisible } from '@/navigation/isTargetVisible';
import { navigationRef } from '@/navigation/navigationRef';
import { useServices } from '@/services/context';
import type { LocalNotification, NotificationTarget } from '@/services/notifications';
import type { PushMessage } from '@/services/push';
import type { OrderStatus, OrderStatusEvent } from '@/store/api/generated';
import { profileApi } from '@/store/api/profileApi';

import { useNotificationPermission } from './useNotificationPermission';

const FAILURE_STATUSES: readonly OrderStatus[] = ['searching', 'cancelled', 'expired'];
const MAX_TOAST_LENGTH = 120;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, maxLength).join('') + (characters.length > maxLength ? '…' : '');
}

function showToast({ id, title, body }: LocalNotification, onPress: () => void) {
  toast.info(title, {
    id,
    description: truncateText(body, MAX_TOAST_LENGTH),
    onPress() {
      toast.dismiss(id);
      onPress();
    },
  });
}

/** Tells a signed-in customer of status changes and messages, and opens the one they press. */
export function usePushMessages() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, notifications, push } = useServices();
  const { data: profile } = profileApi.endpoints.getProfile.useQueryState();
  const { permission } = useNotificationPermission();
  const isForeground = useIsForeground();
  const versionsByOrderId = useRef(new Map<string, number>());

  const openTarget = useCallback(
    (target: NotificationTarget) => {
      // Rate opens only once, so the news of the completion must not close it.
      if (navigationRef.getCurrentRoute()?.name === 'Rate' && isTargetVisible(target)) return;
      // With `pop`, a screen that is already in the stack is not added a second time.
      navigation.navigate(target.screen, { orderId: target.orderId }, { pop: true });
    },
    [navigation],
  );

  function presentNotification(notification: LocalNotification) {
    const { title, body, target } = notification;
    if (isForeground) {
      AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
      if (!isTargetVisible(target)) showToast(notification, () => openTarget(target));
    } else if (profile?.pushEnabled && permission === 'granted') {
      void notifications.show(notification);
    }
  }

  function handleStatusChange(event: OrderStatusEvent) {
    if (event.version <= (versionsByOrderId.current.get(event.orderId) ?? 0)) return;
    versionsByOrderId.current.set(event.orderId, event.version);
    const notification = describeStatusChange(event, t);
    if (!notification) return;
    if (isForeground) haptics.play(FAILURE_STATUSES.includes(event.status) ? 'error' : 'success');
    presentNotification(notification);
  }

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.kind === 'orderStatus') handleStatusChange(message.event);
    else presentNotification(describeChatMessage(message.message, t));
  });

  useEffect(() => {
    const subscriptions = [
      push.onMessage((message) => handleMessage(message)),
      push.register(),
      notifications.onPress(openTarget),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [notifications, openTarget, push]);
}
