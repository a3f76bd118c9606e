import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Photo } from './Photo';

export function PhotoRow({ photoIds }: { photoIds: readonly string[] }) {
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.row}>
      {photoIds.map((id) => (
        <Photo key={id} id={id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
