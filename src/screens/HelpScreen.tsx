import { useTranslation } from 'react-i18next';

import { ReportCard } from '@/components/help/ReportCard';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Card, ErrorNotice, ListRow, RowGroup, Screen, Section } from '@/components/ui';
import { isolateLeftToRight } from '@/features/text/direction';
import { useHelp } from '@/hooks/help/useHelp';
import type { ScreenProps } from '@/navigation/types';

/** Lets a long email address wrap before its @, not inside a word. */
const ZERO_WIDTH_SPACE = '\u200B';

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const orderId = route.params?.orderId;
  const { contact, reports, error, reloadHelp, callSupport, emailSupport, reportProblem } =
    useHelp(orderId);
  return (
    <Screen title={t('help.title')}>
      {error && <ErrorNotice error={error} onRetry={reloadHelp} />}
      {!contact && !error && <RowGroupSkeleton rowCount={2} />}
      {contact && (
        <RowGroup title={t('help.contact')}>
          <ListRow
            icon="call-outline"
            tone="success"
            title={t('help.call')}
            subtitle={isolateLeftToRight(contact.phone)}
            onPress={() => callSupport(contact.phone)}
          />

          <ListRow
            icon="mail-outline"
            tone="info"
            title={t('help.email')}
            subtitle={contact.email.replace('@', `${ZERO_WIDTH_SPACE}@`)}
            onPress={() => emailSupport(contact.email)}
          />
        </RowGroup>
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
