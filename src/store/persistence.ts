/** Each slice has its own storage key, so a damaged one is discarded without the others. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig, persistReducer } from 'redux-persist';

import { baseApi } from './api/baseApi';

/** The endpoints whose last reply is shown at a cold start, before or without the network. */
const OFFLINE_ENDPOINT_NAMES = new Set([
  'getActiveOrder',
  'getProfile',
  'getWallet',
  'listWalletEntries',
  'listOrderPages',
  'listSavedPlaces',
]);

type Queries = ReturnType<typeof baseApi.reducer>['queries'];

export function persistSlice<State>(
  key: string,
  reducer: Reducer<State>,
  options?: Pick<PersistConfig<State>, 'whitelist' | 'transforms'>,
): Reducer<State> {
  // With a timeout, a slow read would start from empty state and overwrite the stored one.
  const config = { key, version: 1, storage: AsyncStorage, timeout: 0, ...options };
  // The cast hides redux-persist's bookkeeping field from the state's type.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}

function selectOfflineQueries(queries: Queries): Queries {
  const entries = Object.entries(queries).flatMap(([key, query]) =>
    query?.endpointName && query.data && OFFLINE_ENDPOINT_NAMES.has(query.endpointName)
      ? [[key, { ...query, status: QueryStatus.fulfilled, error: undefined }]]
      : [],
  );
  return Object.fromEntries(entries);
}

export function persistApiCache() {
  return persistSlice('apiCache', baseApi.reducer, {
    whitelist: ['queries'],
    transforms: [createTransform(selectOfflineQueries, selectOfflineQueries)],
  });
}
