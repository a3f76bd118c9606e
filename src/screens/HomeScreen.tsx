import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActiveOrderCard } from '@/components/home/ActiveOrderCard';
import { HomeMap } from '@/components/home/HomeMap';
import { LastMoveCard } from '@/components/home/LastMoveCard';
import { PickupButton } from '@/components/home/PickupButton';
import { SavedPlaceChips } from '@/components/home/SavedPlaceChips';
import { WelcomeCard } from '@/components/home/WelcomeCard';
import { RecentPlaces } from '@/components/places/RecentPlaces';
import { Notice, Panel, Skeleton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getErrorMessage } from '@/features/errors/apiError';
import { useHome } from '@/hooks/home/useHome';

export function HomeScreen() {
  const { t } = useTranslation();
  const home = useHome();
  const { activeOrder, repeatableOrder, error } = home;

  return (
    <View style={styles.fill}>
      <HomeMap />
      <Panel style={styles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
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
            onSelect={home.startFrom}
            onAdd={home.addPlace}
            onShowAll={home.openSavedPlaces}
          />
          {error && (
            <Notice
              message={getErrorMessage(error, t)}
              action={{ label: t('common.retry'), onPress: home.retry }}
            />
          )}
          {!home.isLoaded && !error && <Skeleton height={104} />}
          {home.isNewCustomer && <WelcomeCard />}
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
