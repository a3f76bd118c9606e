import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon's position. */
  picture?: ReactNode;
  action?: ButtonProps;
}

export function EmptyState(props: EmptyStateProps) {
  const { title, message, icon, tone = 'primary', picture, action } = props;
  return (
    <View style={styles.container}>
      {icon ? <IconTile name={icon} tone={tone} size={96} round /> : picture}
      <View style={styles.text}>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { minWidth: 200, maxWidth: '100%' },
});
