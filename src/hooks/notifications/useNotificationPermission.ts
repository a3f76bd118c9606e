import { useServices } from '@/services/context';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  permissionAnswered,
  selectNotificationPermission,
} from '@/store/slices/notificationPermission';

export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const permission = useAppSelector(selectNotificationPermission);

  /** Shows the system's prompt, unless the customer has answered it before. */
  async function requestPermission(): Promise<void> {
    if (permission !== 'undetermined') return;
    dispatch(permissionAnswered(await notifications.requestPermission()));
  }

  return { permission, requestPermission };
}
