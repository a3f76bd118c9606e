import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getLoadError } from '@/store/api/queryResult';
import { useGetSupportContactQuery, useListReportsQuery } from '@/store/api/supportApi';

export function useHelp(orderId: string | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useGetSupportContactQuery();
  const reports = useListReportsQuery(orderId ? { orderId } : skipToken);

  function openLink(url: string) {
    openURL(url).catch(() => toast.error(t('help.noApp')));
  }

  return {
    contact: contact.data,
    reports: reports.data?.items,
    error: getLoadError(contact) ?? getLoadError(reports),
    reloadHelp: () => void (contact.error ? contact : reports).refetch(),
    callSupport: (phone: string) => openLink(`tel:${phone.replace(/[^+\d]/g, '')}`),
    emailSupport: (email: string) => {
      const subject = orderId ? t('help.emailSubject', { orderId }) : t('common.appName');
      openLink(`mailto:${email}?subject=${encodeURIComponent(subject)}`);
    },
    reportProblem: () =>
      orderId
        ? navigation.navigate('ReportProblem', { orderId })
        : navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true }),
  };
}
