import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/features/errors/apiError';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useLanguage } from '@/i18n/useLanguage';
import type { Profile } from '@/store/api/generated';
import { useSaveProfileMutation } from '@/store/api/profileApi';

export function useNotificationSetting({ fullName, pushEnabled }: Profile) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { permission, requestPermission } = useNotificationPermission();
  const [saveProfile, { isLoading, originalArgs }] = useSaveProfileMutation();
  const isRequested = isLoading ? Boolean(originalArgs?.profileRequest.pushEnabled) : pushEnabled;

  async function setEnabled(isEnabled: boolean) {
    if (isLoading) return;
    if (isEnabled) void requestPermission();
    const profileRequest = { fullName, language, pushEnabled: isEnabled };
    const { error } = await saveProfile({ profileRequest });
    if (error) toast.error(getErrorMessage(error, t));
  }

  return {
    // Until the system has asked, the switch is off, and turning it on asks.
    isEnabled: isRequested && permission !== 'undetermined',
    isBlockedBySystem: isRequested && permission === 'denied',
    setEnabled,
  };
}
