import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/services/context';

export function useLegalLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices().config;
  const openPage = (url: string) =>
    void openBrowserAsync(url).catch(() => toast.error(t('common.errors.unexpected')));
  return { openTerms: () => openPage(termsUrl), openPrivacy: () => openPage(privacyUrl) };
}
