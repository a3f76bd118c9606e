import { useTranslation } from 'react-i18next';

import { ReportCard } from '@/components/help/ReportCard';
import { Card, Divider, ListRow, Notice, Screen, Section, Skeleton } from '@/components/ui';
import { getErrorMessage } from '@/features/errors/apiError';
import { isolateLeftToRight } from '@/features/text/direction';
import { useHelp } from '@/hooks/help/useHelp';
import type { ScreenProps } from '@/navigation/types';

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const orderId = route.params?.orderId;
  const { contact, reports, error, retry, callSupport, emailSupport, reportProblem } =
    useHelp(orderId);
  return (
    <Screen title={t('help.title')}>
      {error && (
        <Notice
          message={getErrorMessage(error, t)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {!contact && !error && <Skeleton height={160} />}
      {contact && (
        <Section title={t('help.contact')}>
          <Card variant="list">
            <ListRow
              icon="call-outline"
              tone="success"
              title={t('help.call')}
              subtitle={isolateLeftToRight(contact.phone)}
              onPress={() => callSupport(contact.phone)}
            />
            <Divider />
            <ListRow
              icon="mail-outline"
              tone="info"
              title={t('help.email')}
              subtitle={contact.email}
              onPress={() => emailSupport(contact.email)}
            />
          </Card>
        </Section>
      )}
      <Section title={t('help.problems')}>
        <Card variant="list">
          <ListRow
            icon="flag-outline"
            tone="primary"
            title={t('help.report.title')}
            subtitle={orderId ? t('help.reportHint') : t('help.chooseOrderHint')}
            onPress={reportProblem}
          />
        </Card>
        {reports?.map((report) => (
          <ReportCard key={report.id} report={report} />
        ))}
      </Section>
    </Screen>
  );
}
