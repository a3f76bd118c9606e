import { ScrollView, StyleSheet, View } from 'react-native';

import { ActiveOrderCard } from '@/components/home/ActiveOrderCard';
import { HomeMap } from '@/components/home/HomeMap';
import { LastMoveCard } from '@/components/home/LastMoveCard';
import { PickupButton } from '@/components/home/PickupButton';
import { SavedPlaceChips } from '@/components/home/SavedPlaceChips';
import { WelcomeCard } from '@/components/home/WelcomeCard';
import { RecentPlaces } from '@/components/places/RecentPlaces';
import { OrderCardSkeleton } from '@/components/skeletons/OrderCardSkeleton';
import { ErrorNotice, Panel, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, spacing } from '@/constants/theme';
import { useHome } from '@/hooks/home/useHome';

export function HomeScreen() {
  const home = useHome();
  const { activeOrder, repeatableOrder, error } = home;

  return (
    <View style={styles.fill}>
      <HomeMap />
      <Panel style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {home.greeting}
          </Text>
          <PickupButton onPress={home.startBooking} />
          {activeOrder && (
            <ActiveOrderCard
              order={activeOrder}
              onOpen={() => home.openOrder(activeOrder)}
              onPay={() => home.payOrder(activeOrder)}
            />
          )}
          <SavedPlaceChips
            places={home.savedPlaces}
            isLoading={home.areSavedPlacesLoading}
            onSelect={home.startFrom}
            onAdd={home.addPlace}
            onShowAll={home.openSavedPlaces}
          />
          {error && <ErrorNotice error={error} onRetry={home.reloadHome} />}
          {!home.isLoaded && !error && <OrderCardSkeleton />}
          {home.isLoaded && home.isNewCustomer && <WelcomeCard />}
          {repeatableOrder && <LastMoveCard order={repeatableOrder} />}
          <RecentPlaces places={home.recentPlaces} onSelect={home.startFrom} />
        </ScrollView>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
