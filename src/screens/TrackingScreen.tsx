import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CancelOrderSheet } from '@/components/orders/CancelOrderSheet';
import { ShareSheet } from '@/components/tracking/ShareSheet';
import { TrackingMap } from '@/components/tracking/TrackingMap';
import { TrackingPanel } from '@/components/tracking/TrackingPanel';
import { BackButton, ErrorState, IconButton, Screen } from '@/components/ui';
import { mapColors, spacing } from '@/constants/theme';
import { useTracking } from '@/hooks/tracking/useTracking';
import type { ScreenProps } from '@/navigation/types';

export function TrackingScreen({ route }: ScreenProps<'Tracking'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { orderId } = route.params;
  const { order, error, reloadOrder, openSheet, setOpenSheet, openChat } = useTracking(orderId);
  const closeSheet = () => setOpenSheet(null);

  if (error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={reloadOrder} />
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      {order ? <TrackingMap order={order} /> : <View style={styles.screen} />}
      <View style={[styles.topBar, { top: insets.top + spacing.sm }]}>
        <BackButton floating />
        {order && (
          <IconButton
            icon="share-outline"
            variant="floating"
            label={t('sharing.title')}
            onPress={() => setOpenSheet('share')}
          />
        )}
      </View>
      <TrackingPanel order={order} onChat={openChat} onCancel={() => setOpenSheet('cancel')} />
      {order && (
        <>
          <ShareSheet orderId={orderId} visible={openSheet === 'share'} onClose={closeSheet} />
          <CancelOrderSheet order={order} visible={openSheet === 'cancel'} onClose={closeSheet} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: mapColors.land },
  topBar: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
