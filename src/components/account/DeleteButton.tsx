import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** Ends a row, with its icon in line with the chevrons of other rows. */
export function DeleteButton(props: { label: string; onPress: () => void }) {
  return <IconButton icon="trash-outline" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { marginEnd: -spacing.md } });
