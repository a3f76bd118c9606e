import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchMap } from '@/components/searching/SearchMap';
import { ActiveSearch, ExpiredSearch, SearchSkeleton } from '@/components/searching/SearchPanels';
import { ErrorState, Panel, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSearching } from '@/hooks/orders/useSearching';
import type { ScreenProps } from '@/navigation/types';

export function SearchingScreen(props: ScreenProps<'Searching'>) {
  const { order, receivedAtMs, error, reloadOrder, retrySearch, returnHome } = useSearching(props);
  const { bottom } = useSafeAreaInsets();
  if (error) {
    return (
      <Screen>
        <ErrorState error={error} onRetry={reloadOrder} />
      </Screen>
    );
  }

  const isSearching = order?.status === 'searching';
  const isExpired = order?.status === 'expired';
  return (
    <View style={styles.screen}>
      <SearchMap pickup={order?.pickup} isSearching={isSearching} />
      <Panel style={styles.panel}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        >
          {isSearching && <ActiveSearch order={order} receivedAtMs={receivedAtMs} />}
          {isExpired && <ExpiredSearch order={order} onRetry={retrySearch} onCancel={returnHome} />}
          {!isSearching && !isExpired && <SearchSkeleton />}
        </ScrollView>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: { flexShrink: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
