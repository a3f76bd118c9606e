import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { EmptyState, ErrorState, Notice, Screen, Skeleton, Text } from '@/components/ui';
import { BalanceCard } from '@/components/wallet/BalanceCard';
import { WalletEntryRow } from '@/components/wallet/WalletEntryRow';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useWallet } from '@/hooks/wallet/useWallet';

export function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { wallet, entries, error, ...list } = useWallet();

  if (!wallet && error) {
    return (
      <Screen variant="tab" title={t('common.tabs.Wallet')}>
        <ErrorState error={error} onRetry={list.refreshList} />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      {entries && error && isOnline && !list.hasNextPageFailed && (
        <Notice
          tone="warning"
          message={t('wallet.refreshFailed')}
          action={{ label: t('common.retry'), onPress: list.refreshList }}
        />
      )}
      {wallet ? (
        <BalanceCard wallet={wallet} onTopUp={() => navigation.navigate('TopUp')} />
      ) : (
        <Skeleton height={182} />
      )}
      <Text role="heading" variant="subtitle">
        {t('wallet.transactions')}
      </Text>
      {!entries &&
        (error ? (
          <ErrorState error={error} onRetry={list.refreshList} />
        ) : (
          <RowGroupSkeleton rowCount={4} />
        ))}
      {entries?.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title={t('wallet.empty.title')}
          message={t('wallet.empty.message')}
        />
      )}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      {list.isLoadingNextPage && <Skeleton height={68} />}
      {list.hasNextPageFailed && (
        <Notice
          tone="warning"
          message={t('wallet.olderFailed')}
          action={{ label: t('common.retry'), onPress: list.loadNextPage }}
        />
      )}
    </View>
  );

  return (
    <Screen variant="tab" title={t('common.tabs.Wallet')} scrollable={false}>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <WalletEntryRow
            entry={item}
            isFirst={index === 0}
            isLast={item === entries?.at(-1)}
            onOpenOrder={(orderId) => navigation.navigate('OrderDetail', { orderId })}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
        // Otherwise a new entry at the top would scroll the balance out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={list.isRefreshing}
        onRefresh={list.refreshList}
        onEndReached={list.loadNextPage}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
