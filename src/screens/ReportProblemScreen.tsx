import { useTranslation } from 'react-i18next';

import { DiscardDialog } from '@/components/app/DiscardDialog';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { Button, ChipGroup, ErrorNotice, Screen, Text, TextField } from '@/components/ui';
import { MAX_REPORT_LENGTH } from '@/constants/textLimits';
import { useReportProblem } from '@/hooks/help/useReportProblem';
import type { ScreenProps } from '@/navigation/types';

const CATEGORIES = ['damage', 'missing_item', 'not_delivered', 'extra_charge', 'other'] as const;

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const form = useReportProblem(route.params.orderId);
  const footer = (
    <>
      {form.error && <ErrorNotice error={form.error} />}
      <Button
        label={t('help.report.send')}
        disabled={form.disabledReason !== undefined}
        busy={form.isSending}
        onPress={form.sendReport}
      />
    </>
  );
  return (
    <Screen title={t('help.report.title')} footer={footer} footerNote={form.disabledReason}>
      <Text variant="label">{t('help.report.category')}</Text>
      <ChipGroup
        label={t('help.report.category')}
        options={CATEGORIES}
        selected={form.category}
        getLabel={(category) => t(`help.categories.${category}`)}
        onSelect={form.setCategory}
      />
      <TextField
        label={t('help.report.description')}
        placeholder={t('help.report.placeholder')}
        multiline
        showCounter
        minHeight={120}
        maxLength={MAX_REPORT_LENGTH}
        value={form.description}
        onChangeText={form.setDescription}
      />
      <PhotoPicker photos={form.photos} />
      <DiscardDialog {...form.discardGuard} />
    </Screen>
  );
}
