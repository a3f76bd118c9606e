import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardDialog } from '@/components/app/DiscardDialog';
import { PhotoPicker } from '@/components/photos/PhotoPicker';
import { Button, Chip, Notice, Screen, Section, TextField } from '@/components/ui';
import { MAX_REPORT_LENGTH } from '@/constants/textLimits';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/features/errors/apiError';
import { useReportProblem } from '@/hooks/help/useReportProblem';
import type { ScreenProps } from '@/navigation/types';

const CATEGORIES = ['damage', 'missing_item', 'not_delivered', 'extra_charge', 'other'] as const;

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const { t } = useTranslation();
  const form = useReportProblem(route.params.orderId);
  const footer = (
    <>
      {form.error && <Notice message={getErrorMessage(form.error, t)} />}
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
      <Section title={t('help.report.category')}>
        <View role="radiogroup" style={styles.categories}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`help.categories.${category}`)}
              selected={category === form.category}
              onPress={() => form.setCategory(category)}
            />
          ))}
        </View>
      </Section>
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

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
