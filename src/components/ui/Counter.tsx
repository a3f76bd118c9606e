import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useServices } from '@/services/context';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface CounterProps {
  /** What is counted, for the labels of the two buttons. */
  name: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Counter({ name, value, max, onChange }: CounterProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function changeValue(difference: number) {
    haptics.play('selection');
    onChange(value + difference);
  }

  return (
    <View style={styles.counter}>
      <IconButton
        icon="remove"
        variant="muted"
        label={t('common.decrease', { name })}
        disabled={value <= 0}
        onPress={() => changeValue(-1)}
      />
      <Text variant="subtitle" centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        variant="muted"
        label={t('common.increase', { name })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 32, paddingHorizontal: spacing.xs },
});
