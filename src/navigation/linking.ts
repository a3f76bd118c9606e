import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParams } from './types';

/** Any page or app can send a link, and the id becomes part of an API path. */
const ORDER_PATH = 'orders/:orderId([0-9a-f-]{36})';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['humula://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Orders: 'orders', Wallet: 'wallet', Account: 'account' } },
      OrderDetail: ORDER_PATH,
      Searching: `${ORDER_PATH}/search`,
      Tracking: `${ORDER_PATH}/tracking`,
      Chat: `${ORDER_PATH}/chat`,
      TopUp: 'wallet/top-up',
      SavedCards: 'account/cards',
      Help: 'help',
    },
  },
  // A query would reach the screen as unchecked parameters.
  getStateFromPath: (path, config) =>
    getStateFromPath(path.replace(/[?#].*/s, '').toLowerCase(), config),
};
