import { baseApi } from './api/baseApi';
import { restorationFailed, tokenRestored } from './slices/session';
import type { AppThunk } from './types';

export const TOKEN_STORAGE_KEY = 'accessToken';

/** A secure store that cannot be read is no reason to sign anyone out: the app offers a retry. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    try {
      const token = await services.secureStorage.getItem(TOKEN_STORAGE_KEY);
      if (!token) dispatch(baseApi.util.resetApiState());
      dispatch(tokenRestored(token));
    } catch {
      dispatch(restorationFailed());
    }
  };

export const startSession =
  (token: string): AppThunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    await services.secureStorage.setItem(TOKEN_STORAGE_KEY, token);
    dispatch(tokenRestored(token));
  };
