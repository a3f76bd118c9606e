import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/app/DiscardDialog';
import { PickerLayout } from '@/components/places/PickerLayout';
import { PinSummary } from '@/components/places/PinSummary';
import { Chip, IconButton } from '@/components/ui';
import { OTHER_STOP } from '@/features/places/stops';
import { useStopPicker } from '@/hooks/places/useStopPicker';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/context';

export function LocationPickerScreen(props: ScreenProps<'LocationPicker'>) {
  const { stop, isEditing } = props.route.params;
  const { t } = useTranslation();
  const { Marker } = useServices().map;
  const picker = useStopPicker(props);
  const { pin, otherPlace, problem } = picker;
  const otherStop = OTHER_STOP[stop];
  const tone = stop === 'pickup' ? 'success' : 'primary';
  const step = t(isEditing ? 'places.picker.adjust' : `places.picker.steps.${stop}`);

  return (
    <>
      <PickerLayout
        title={t(`places.picker.titles.${stop}`)}
        headerAction={
          picker.canSwap && (
            <IconButton
              icon="swap-vertical"
              label={t('places.picker.swap')}
              onPress={picker.swapStops}
            />
          )
        }
        search={picker.search}
        pin={pin}
        tone={tone}
        problem={problem}
        markers={otherPlace && <Marker kind={`${otherStop}Stop`} position={otherPlace} />}
        banner={
          otherPlace &&
          !isEditing && (
            <Chip
              floating
              singleLine
              icon="create-outline"
              label={t(`places.picker.otherStop.${otherStop}`, { label: otherPlace.label })}
              onPress={picker.editOtherStop}
            />
          )
        }
        action={{
          label: t('common.continue'),
          disabled: !picker.canConfirm,
          onPress: picker.confirmStop,
        }}
      >
        <PinSummary
          tone={problem ? 'error' : tone}
          title={picker.isUnset ? t('places.picker.whereTo') : pin.title}
          caption={problem || picker.isUnset ? t('places.picker.moveToContinue') : step}
        />
      </PickerLayout>
      <DiscardDialog {...picker.discardGuard} />
    </>
  );
}
