import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

/** A message inside the page. Screen readers announce errors and warnings. */
export function Notice({ message, tone = 'error', icon, action }: NoticeProps) {
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.content}>
        <Icon
          name={icon ?? (isAlert ? 'alert-circle' : 'information-circle')}
          size={20}
          color={foreground}
        />
        <Text variant="label" color={foreground} style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  content: {
    flexGrow: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
});
