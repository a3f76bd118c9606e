import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi, TAG_TYPES } from '../api/baseApi';
import { selectProfileQuery } from '../api/profileApi';
import { connectivityChanged } from '../slices/network';
import { tokenRefused } from '../slices/session';
import type { Effect, RootState } from '../types';

/** Null until the profile shows that the token belongs to the owner of the stored chat queue. */
function selectSocketToken(state: RootState): string | null {
  const { ownerId, token } = state.session;
  return selectProfileQuery(state).data?.id === ownerId ? token : null;
}

export const manageSocket: Effect = ({ dispatch, getState, services, startListening }) => {
  const { socket } = services;
  const { onFocus, onOnline } = baseApi.internalActions;

  function updateConnection() {
    const token = selectSocketToken(getState());
    if (token) socket.connect(token, getState().settings.language);
    else socket.disconnect();
  }

  return [
    startListening({
      predicate: (_, state, previous) =>
        selectSocketToken(state) !== selectSocketToken(previous) ||
        state.settings.language !== previous.settings.language,
      effect: updateConnection,
    }),
    startListening({
      matcher: isAnyOf(onFocus, onOnline),
      effect() {
        // Skips the rest of the backoff delay.
        if (!socket.isConnected()) updateConnection();
      },
    }),
    socket.onConnect(() => {
      dispatch(connectivityChanged(true));
      // Events that were sent while the socket was away are not replayed.
      dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
    }),
    socket.onTokenRefused(() => dispatch(tokenRefused())),
    socket.disconnect,
  ];
};
