import { combineReducers } from '@reduxjs/toolkit';

import { persistApiCache, persistSlice } from './persistence';
import { bookingDraftSlice } from './slices/bookingDraft';
import { chatOutboxSlice } from './slices/chatOutbox';
import { chatThreadsSlice, latestThreadsTransform } from './slices/chatThreads';
import { deviceLocationSlice } from './slices/deviceLocation';
import { driverPositionSlice } from './slices/driverPosition';
import { networkSlice } from './slices/network';
import { notificationPermissionSlice } from './slices/notificationPermission';
import { paymentsSlice } from './slices/payments';
import { sessionSlice } from './slices/session';
import { settingsSlice } from './slices/settings';

export function createRootReducer() {
  return combineReducers({
    api: persistApiCache(),
    bookingDraft: persistSlice('bookingDraft', bookingDraftSlice.reducer),
    chatOutbox: persistSlice('chatOutbox', chatOutboxSlice.reducer),
    chatThreads: persistSlice('chatThreads', chatThreadsSlice.reducer, [latestThreadsTransform]),
    driverPosition: driverPositionSlice.reducer,
    deviceLocation: deviceLocationSlice.reducer,
    network: networkSlice.reducer,
    notificationPermission: persistSlice(
      'notificationPermission',
      notificationPermissionSlice.reducer,
    ),
    payments: persistSlice('payments', paymentsSlice.reducer),
    session: persistSlice('session', sessionSlice.reducer),
    settings: persistSlice('settings', settingsSlice.reducer),
  });
}
