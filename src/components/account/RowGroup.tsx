import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';

/** A card of rows with dividers between them. */
export function RowGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.group}>
      {title && (
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      )}
      <Card variant="list">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginTop: spacing.xs },
});
