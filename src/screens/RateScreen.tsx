import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardDialog } from '@/components/app/DiscardDialog';
import { DeliveredSummary } from '@/components/history/DeliveredSummary';
import { StarPicker } from '@/components/history/Stars';
import { RatingSkeleton } from '@/components/skeletons/RatingSkeleton';
import {
  Avatar,
  Button,
  Card,
  ErrorNotice,
  ErrorState,
  Screen,
  Text,
  TextField,
} from '@/components/ui';
import { MAX_REVIEW_LENGTH } from '@/constants/textLimits';
import { extractFirstName } from '@/features/text/names';
import { useRate } from '@/hooks/history/useRate';
import type { ScreenProps } from '@/navigation/types';

const VERDICTS = ['none', 'terrible', 'poor', 'good', 'veryGood', 'excellent'] as const;

export function RateScreen({ route }: ScreenProps<'Rate'>) {
  const { t } = useTranslation();
  const form = useRate(route.params.orderId);
  const { order, loadError, disabledReason } = form;
  const footer = (
    <>
      {form.saveError && <ErrorNotice error={form.saveError} />}
      <Button
        label={t('rating.submit')}
        disabled={disabledReason !== undefined}
        busy={form.isSaving}
        onPress={form.submitRating}
      />
    </>
  );
  return (
    <Screen variant="bare" footer={order && footer} footerNote={disabledReason}>
      <Button
        variant="link"
        label={order?.rating ? t('common.close') : t('rating.skip')}
        style={styles.skip}
        onPress={form.skipRating}
      />
      {!order && loadError && <ErrorState error={loadError} onRetry={form.reloadOrder} />}
      {!order && !loadError && <RatingSkeleton />}
      {order?.driver && (
        <>
          <DeliveredSummary order={order} />
          <Card>
            <View style={styles.avatar}>
              <Avatar name={order.driver.fullName} photoUrl={order.driver.photoUrl} size={60} />
            </View>
            <Text variant="subtitle" centered>
              {t('rating.question', { name: extractFirstName(order.driver.fullName) })}
            </Text>
            <StarPicker stars={form.stars} onChange={form.setStars} />
            <Text variant="label" color="textSecondary" centered aria-live="polite">
              {t(`rating.verdicts.${VERDICTS[form.stars] ?? 'none'}`)}
            </Text>
            <TextField
              label={t('rating.review')}
              hideLabel
              multiline
              showCounter
              minHeight={100}
              maxLength={MAX_REVIEW_LENGTH}
              value={form.review}
              onChangeText={form.setReview}
            />
          </Card>
        </>
      )}
      <DiscardDialog {...form.discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end' },
  avatar: { alignItems: 'center' },
});
