import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Counter, Divider, ListRow } from '@/components/ui';
import { formatAmount } from '@/features/format/amount';
import type { BookingDraft } from '@/store/slices/bookingDraft';

const MAX_LOADER_COUNT = 2;

interface BookingOptionsProps {
  draft: BookingDraft;
  itemCount: number;
  feePerLoaderHalalas?: number;
  onOpenItems: () => void;
  onOpenGuide: () => void;
  onLoaderCountChange: (loaderCount: number) => void;
}

export function BookingOptions(props: BookingOptionsProps) {
  const { draft, itemCount, feePerLoaderHalalas } = props;
  const { t } = useTranslation();
  return (
    <View>
      <ListRow
        icon="help-circle-outline"
        tone="primary"
        title={t('vehicles.guide.title')}
        subtitle={
          itemCount > 0
            ? t('vehicles.guide.itemCount', { count: itemCount })
            : t('vehicles.guide.hint')
        }
        onPress={props.onOpenGuide}
      />
      <Divider />
      <ListRow
        icon="camera-outline"
        tone="primary"
        title={t('vehicles.items.title')}
        subtitle={summarizeItems(draft, t) || t('vehicles.items.hint')}
        subtitleLineCount={2}
        onPress={props.onOpenItems}
      />
      <Divider />
      <ListRow
        icon="people-outline"
        tone="primary"
        title={t('vehicles.loaders.title')}
        subtitle={
          feePerLoaderHalalas === undefined
            ? t('vehicles.loaders.hint')
            : t('vehicles.loaders.fee', { amount: formatAmount(feePerLoaderHalalas) })
        }
        trailing={
          <Counter
            name={t('vehicles.loaders.name')}
            value={draft.loaderCount}
            max={MAX_LOADER_COUNT}
            onChange={props.onLoaderCountChange}
          />
        }
      />
    </View>
  );
}

function summarizeItems({ photoIds, itemDescription }: BookingDraft, t: TFunction): string {
  const photoCount = photoIds.length && t('vehicles.items.photoCount', { count: photoIds.length });
  return [photoCount, itemDescription.trim()].filter(Boolean).join(' · ');
}
