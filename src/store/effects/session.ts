import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { profileApi } from '../api/profileApi';
import { restoreSession, TOKEN_STORAGE_KEY } from '../session';
import { ownerChanged, signedOut, tokenRefused, userDataCleared } from '../slices/session';
import { languageChanged } from '../slices/settings';
import type { Effect } from '../types';

export const manageSession: Effect = ({ dispatch, getState, services, startListening }) => {
  const subscriptions = [
    startListening({
      matcher: isAnyOf(signedOut, tokenRefused),
      async effect(action) {
        if (signedOut.match(action)) dispatch(userDataCleared());
        dispatch(baseApi.util.resetApiState());
        await services.secureStorage.removeItem(TOKEN_STORAGE_KEY);
      },
    }),
    startListening({
      matcher: profileApi.endpoints.getProfile.matchFulfilled,
      effect({ payload: profile }) {
        if (profile.id === getState().session.ownerId) return;
        dispatch(userDataCleared());
        dispatch(languageChanged(profile.language));
        dispatch(ownerChanged(profile.id));
      },
    }),
  ];
  void dispatch(restoreSession());
  return subscriptions;
};
