import { baseApi } from '../api/baseApi';
import type { Effect } from '../types';

/** A top-up that the provider confirms late can also save its card. */
export const refreshWallet: Effect = ({ dispatch, services }) => [
  services.socket.onEvent('wallet:updated', () => {
    dispatch(baseApi.util.invalidateTags(['Wallet', 'Cards']));
  }),
];
