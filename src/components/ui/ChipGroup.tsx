import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';

interface ChipGroupProps<Option> {
  /** Read by screen readers only. */
  label: string;
  options: readonly Option[];
  selected?: Option | null;
  getLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A single choice, in two equal columns. */
export function ChipGroup<Option>(props: ChipGroupProps<Option>) {
  const { label, options, selected, getLabel, onSelect } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={getLabel(option)}
          label={getLabel(option)}
          selected={option === selected}
          style={styles.chip}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A label that is too long for its column takes the whole row.
  chip: { flexGrow: 1, minWidth: '48.5%' },
});
