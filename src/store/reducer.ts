import { combineReducers } from '@reduxjs/toolkit';

import { persistApiCache, persistSlice } from './persistence';
import { bookingDraftSlice } from './slices/bookingDraft';
import { driverPositionSlice } from './slices/driverPosition';
import { networkSlice } from './slices/network';
import { paymentsSlice } from './slices/payments';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';

export function createRootReducer() {
  return combineReducers({
    api: persistApiCache(),
    bookingDraft: persistSlice('bookingDraft', bookingDraftSlice.reducer),
    driverPosition: driverPositionSlice.reducer,
    network: networkSlice.reducer,
    payments: persistSlice('payments', paymentsSlice.reducer),
    session: persistSlice('session', sessionSlice.reducer, { whitelist: ['ownerId'] }),
    settings: persistSlice('settings', settingsSlice.reducer),
  });
}
