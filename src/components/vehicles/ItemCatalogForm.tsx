import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup, Counter, Divider, ListRow, Section } from '@/components/ui';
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
      <Section title={t('vehicles.guide.homeSizes')}>
        <ChipGroup
          label={t('vehicles.guide.homeSizes')}
          options={catalog.homeSizes}
          selected={selectedHomeSize}
          getLabel={(size) => size.name}
          onSelect={onHomeSizeSelect}
        />
      </Section>
      {/* A card would leave a long name too little width beside its counter. */}
      <Section title={t('vehicles.guide.items')}>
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
      </Section>
    </>
  );
}
