import { signedOut } from './slices/session';
import type { AppThunk } from './types';

const UNREVOKED_TOKEN_STORAGE_KEY = 'unrevokedToken';

/** Signs out at once, even offline. The token is revoked when the server can be reached. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const { token } = getState().session;
    dispatch(signedOut());
    if (!token) return;
    await services.secureStorage.setItem(UNREVOKED_TOKEN_STORAGE_KEY, token);
    await dispatch(revokeSignedOutToken());
  };

/** Bypasses the API client, which sends only the token of the current session. */
export const revokeSignedOutToken =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { services: { config, secureStorage } }) => {
    try {
      const token = await secureStorage.getItem(UNREVOKED_TOKEN_STORAGE_KEY);
      if (!token) return;
      const options = { method: 'POST', headers: { Authorization: `Bearer ${token}` } };
      const { ok, status } = await fetch(new Request(`${config.apiUrl}/auth/sign-out`, options));
      if (ok || status === 401) await secureStorage.removeItem(UNREVOKED_TOKEN_STORAGE_KEY);
    } catch {
      // The next launch, reconnection or sign-in tries again.
    }
  };
