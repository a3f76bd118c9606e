/** Each slice has its own storage key, and a damaged slice or field is discarded without the others. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, type PersistConfig, persistReducer } from 'redux-persist';

import { baseApi } from './api/baseApi';
import { STORED_FIELDS, type Validator } from './storedFields';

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

/** `State` must have the fields that STORED_FIELDS lists under `key`. */
export function persistSlice<
  Key extends keyof typeof STORED_FIELDS,
  State extends Record<keyof (typeof STORED_FIELDS)[Key], unknown>,
>(key: Key, reducer: Reducer<State>, transforms: PersistConfig<State>['transforms'] = []) {
  const validators: Record<string, Validator> = STORED_FIELDS[key];
  const config: PersistConfig<State> = {
    key,
    version: 1,
    storage: AsyncStorage,
    // With a timeout, a slow read would start from empty state and overwrite the stored one.
    timeout: 0,
    whitelist: Object.keys(validators),
    transforms,
    stateReconciler(stored, _, initialState) {
      const fields = Object.entries(stored).filter(([name, value]) => validators[name]?.(value));
      return { ...initialState, ...Object.fromEntries(fields) };
    },
  };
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
  return persistSlice('apiCache', baseApi.reducer, [
    createTransform(selectOfflineQueries, selectOfflineQueries),
  ]);
}
