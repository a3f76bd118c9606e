import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { OrderCard } from '@/components/history/OrderCard';
import { OrderCardSkeleton } from '@/components/skeletons/OrderCardSkeleton';
import { EmptyState, ErrorNotice, ErrorState, Screen, Text } from '@/components/ui';
import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { colors, spacing } from '@/constants/theme';
import { useOrders } from '@/hooks/history/useOrders';

export function OrdersScreen() {
  const { t } = useTranslation();
  const orders = useOrders();
  const { items, error, refreshOrders } = orders;

  if (!items?.length) {
    return (
      <Screen variant="tab" title={t('common.tabs.Orders')}>
        {items && (
          <EmptyState
            picture={<VehicleArtwork code="pickup" width={180} />}
            title={t('history.empty.title')}
            message={t('history.empty.message')}
            action={{ label: t('history.empty.action'), onPress: orders.startBooking }}
          />
        )}
        {!items && error && <ErrorState error={error} onRetry={refreshOrders} />}
        {!items && !error && [1, 2, 3].map((key) => <OrderCardSkeleton key={key} />)}
      </Screen>
    );
  }
  return (
    <Screen variant="tab" title={t('common.tabs.Orders')} scrollable={false}>
      {error && (
        <View style={styles.notice}>
          <ErrorNotice error={error} onRetry={refreshOrders} />
        </View>
      )}
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        contentContainerStyle={styles.list}
        // A new order must push the list down, not appear above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={orders.loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={orders.isRefreshing}
            onRefresh={refreshOrders}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        }
        ListFooterComponent={orders.isFetchingNextPage ? <OrderCardSkeleton /> : null}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <Text role="heading" variant="subtitle" style={styles.heading}>
              {t(`history.${item.key}`)}
            </Text>
          ) : (
            <OrderCard
              order={item.order}
              onOpen={orders.openOrder}
              onBookAgain={orders.bookAgain}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
