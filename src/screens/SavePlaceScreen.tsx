import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/app/DiscardDialog';
import { PickerLayout } from '@/components/places/PickerLayout';
import { PinSummary } from '@/components/places/PinSummary';
import { Notice, TextField } from '@/components/ui';
import { MAX_PLACE_NAME_LENGTH } from '@/constants/textLimits';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useSavePlace } from '@/hooks/places/useSavePlace';
import type { ScreenProps } from '@/navigation/types';

export function SavePlaceScreen({ route }: ScreenProps<'SavePlace'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const form = useSavePlace(route.params);
  const { pin, problem, disabledReason } = form;
  const hint = t(problem ? 'places.picker.moveToContinue' : 'places.picker.adjust');

  return (
    <>
      <PickerLayout
        title={t(`places.saved.titles.${kind}`)}
        search={form.search}
        pin={pin}
        tone="primary"
        problem={problem}
        action={{
          label: t('places.saved.save'),
          // A saved place keeps its label, so it waits for the address.
          disabled:
            disabledReason !== undefined ||
            problem !== undefined ||
            pin.isAddressLoading ||
            pin.isNoteTooLong,
          busy: form.isSaving,
          onPress: form.submitPlace,
        }}
      >
        {form.saveError && <Notice message={form.saveError} />}
        <PinSummary
          tone={problem ? 'error' : 'primary'}
          title={pin.title}
          caption={disabledReason ?? hint}
        />
        {kind === 'other' && (
          <TextField
            hideLabel
            icon="bookmark-outline"
            label={t('places.saved.name')}
            maxLength={MAX_PLACE_NAME_LENGTH}
            returnKeyType="done"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            value={form.name}
            error={form.nameError}
            onChangeText={form.setName}
          />
        )}
      </PickerLayout>
      <DiscardDialog {...form.discardGuard} />
    </>
  );
}
