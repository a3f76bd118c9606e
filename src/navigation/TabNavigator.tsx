import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/app/TabBar';
import { useRatingPrompt } from '@/hooks/history/useRatingPrompt';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { AccountScreen } from '@/screens/AccountScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { OrdersScreen } from '@/screens/OrdersScreen';
import { WalletScreen } from '@/screens/WalletScreen';

import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  usePushMessages();
  useRatingPrompt();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />

      <Tab.Screen name="Orders" component={OrdersScreen} />

      <Tab.Screen name="Wallet" component={WalletScreen} />

      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
