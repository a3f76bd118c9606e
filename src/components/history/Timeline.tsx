import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Section, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import { formatTime } from '@/features/format/dates';
import type { OrderDetail } from '@/store/api/generated';

export function Timeline({ order: { timeline, cancelReason } }: { order: OrderDetail }) {
  const { t } = useTranslation();
  return (
    <Section title={t('history.timeline')}>
      <Card style={styles.card}>
        {timeline.map(({ status, createdAt }, index) => {
          const isLast = index === timeline.length - 1;
          const isRepeatedSearch = status === 'searching' && index > 0;
          return (
            <View key={index} accessible style={styles.row}>
              <View style={styles.rail}>
                <View style={[styles.dot, isLast && styles.currentDot]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <View style={[styles.text, !isLast && styles.spaced]}>
                <Text variant={isLast ? 'bodyStrong' : 'body'}>
                  {t(`history.events.${isRepeatedSearch ? 'searchingAgain' : status}`)}
                </Text>
                {status === 'cancelled' && cancelReason && (
                  <Text variant="caption" color="textSecondary">
                    {cancelReason}
                  </Text>
                )}
              </View>
              <Text color="textSecondary">{formatTime(createdAt)}</Text>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', paddingTop: 7 },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.primaryBorder },
  currentDot: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginBottom: -7, backgroundColor: colors.primaryBorder },
  text: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
