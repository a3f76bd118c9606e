import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import {
  convertToDeviceTime,
  formatCountdown,
  type ServerTimeSample,
} from '@/features/orders/deadlines';
import { useSecondsUntil } from '@/hooks/app/useSecondsUntil';
import type { VehicleCode } from '@/store/api/generated';

interface SearchProgressProps extends ServerTimeSample {
  vehicleCode: VehicleCode;
  startedAt: string;
  expiresAt: string;
}

/** The heading and countdown: the only part of the screen that renders every second. */
export function SearchProgress({
  vehicleCode,
  startedAt,
  expiresAt,
  ...sample
}: SearchProgressProps) {
  const { t } = useTranslation();
  const remainingSeconds = useSecondsUntil(convertToDeviceTime(expiresAt, sample));
  const totalSeconds = (Date.parse(expiresAt) - Date.parse(startedAt)) / 1_000;
  const elapsedPercent = 100 * (1 - remainingSeconds / totalSeconds);
  const countdown = formatCountdown(remainingSeconds);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {t('searching.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`searching.asking.${vehicleCode}`)}
          </Text>
        </View>
        <View accessible role="timer" aria-label={t('searching.timeLeft', { countdown })}>
          <Badge icon="time-outline" label={countdown} />
        </View>
      </View>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { width: `${elapsedPercent}%` }]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  track: { borderRadius: radii.round, backgroundColor: colors.border },
  fill: { minWidth: 8, height: 4, borderRadius: radii.round, backgroundColor: colors.primary },
});
