import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Counter, Divider, ListRow, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { CatalogHomeSize, ItemCatalog, ItemCode } from '@/store/api/generated';

import { ItemIcon } from './ItemIcon';

const MAX_ITEM_COUNT = 99;

interface ItemCatalogFormProps {
  catalog: ItemCatalog;
  itemCounts: Record<string, number>;
  selectedHomeSize?: CatalogHomeSize;
  onHomeSizeSelect: (size: CatalogHomeSize) => void;
  onCountChange: (code: ItemCode, count: number) => void;
}

export function ItemCatalogForm(props: ItemCatalogFormProps) {
  const { catalog, itemCounts, selectedHomeSize, onHomeSizeSelect, onCountChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="subtitle">
        {t('vehicles.guide.homeSizes')}
      </Text>
      <View role="radiogroup" style={styles.homeSizes}>
        {catalog.homeSizes.map((size) => (
          <Chip
            key={size.code}
            label={size.name}
            selected={size === selectedHomeSize}
            style={styles.homeSize}
            onPress={() => onHomeSizeSelect(size)}
          />
        ))}
      </View>
      <Text role="heading" variant="subtitle">
        {t('vehicles.guide.items')}
      </Text>
      <View>
        {catalog.items.map(({ code, name }, index) => (
          <Fragment key={code}>
            {index > 0 && <Divider />}
            <ListRow
              title={name}
              leading={<ItemIcon code={code} isCounted={code in itemCounts} />}
              trailing={
                <Counter
                  name={name}
                  value={itemCounts[code] ?? 0}
                  max={MAX_ITEM_COUNT}
                  onChange={(count) => onCountChange(code, count)}
                />
              }
            />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  homeSizes: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  homeSize: { flexGrow: 1, minWidth: '45%' },
});
