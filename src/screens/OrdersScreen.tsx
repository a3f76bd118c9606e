import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export function OrdersScreen() {
  const { t } = useTranslation();
  return <Screen variant="tab" title={t('common.tabs.Orders')} />;
}
