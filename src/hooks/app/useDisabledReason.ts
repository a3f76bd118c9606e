import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';

/** Returns why a write cannot be sent: being offline, or else the form's own `reason`. */
export function useDisabledReason(reason?: string): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? reason : t('common.offlineReason');
}
