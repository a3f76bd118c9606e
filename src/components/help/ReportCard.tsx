import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoRow } from '@/components/photos/PhotoRow';
import { Badge, Card, Notice, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDateAndTime } from '@/features/format/dates';
import { useLanguage } from '@/i18n/useLanguage';
import type { ProblemReport } from '@/store/api/generated';

export function ReportCard({ report }: { report: ProblemReport }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.title}>
          <Text variant="bodyStrong">{t(`help.categories.${report.category}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatDateAndTime(report.createdAt, language)}
          </Text>
        </View>
        {report.resolvedAt ? (
          <Badge tone="success" label={t('help.resolved')} />
        ) : (
          <Badge tone="warning" label={t('help.open')} />
        )}
      </View>
      <Text>{report.description}</Text>
      <PhotoRow photoIds={report.photoIds} />
      {report.resolution && (
        <Notice tone="success" icon="chatbubble-ellipses" message={report.resolution} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 140 },
});
