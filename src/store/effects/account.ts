import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { profileApi } from '../api/profileApi';
import { revokeSignedOutToken } from '../signOut';
import { tokenRestored } from '../slices/session';
import type { Effect } from '../types';

export const retryRevocation: Effect = ({ dispatch, startListening }) => [
  startListening({
    matcher: isAnyOf(tokenRestored, baseApi.internalActions.onOnline),
    effect: () => dispatch(revokeSignedOutToken()),
  }),
];

/**
 * The server writes text messages in the profile's language. Switching language and reconnecting
 * both refetch the profile, so a switch made offline is saved too.
 */
export const saveProfileLanguage: Effect = ({ dispatch, getState, startListening }) => [
  startListening({
    matcher: profileApi.endpoints.getProfile.matchFulfilled,
    effect({ payload: { id, fullName, language: savedLanguage } }) {
      const { session, settings } = getState();
      if (id !== session.ownerId || savedLanguage === settings.language) return;
      const profileRequest = { fullName, language: settings.language };
      void dispatch(profileApi.endpoints.saveProfile.initiate({ profileRequest }));
    },
  }),
];
