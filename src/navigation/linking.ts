import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './types';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['humula://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Orders: 'orders', Wallet: 'wallet', Account: 'account' } },
      OrderDetail: 'orders/:orderId',
      Searching: 'orders/:orderId/search',
      Tracking: 'orders/:orderId/tracking',
      Chat: 'orders/:orderId/chat',
      TopUp: 'wallet/top-up',
      SavedCards: 'account/cards',
      Help: 'help',
    },
  },
};
