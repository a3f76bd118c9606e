import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  restoration: 'pending' | 'done' | 'failed';
  /** Persisted in the secure store only. */
  token: string | null;
  /** The customer to whom the stored draft, queue and payment attempt belong. */
  ownerId: string | null;
}

/** Every slice that holds a customer's data returns to its initial state on this action. */
export const userDataCleared = createAction('session/userDataCleared');

/** The server refused the token. The customer's data stays, in case they sign in again. */
export const tokenRefused = createAction('session/tokenRefused');

export const signedOut = createAction('session/signedOut');

const initialState: SessionState = { restoration: 'pending', token: null, ownerId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored(state, { payload }: PayloadAction<string | null>) {
      state.restoration = 'done';
      state.token = payload;
    },
    restorationFailed(state) {
      state.restoration = 'failed';
    },
    ownerChanged(state, { payload }: PayloadAction<string>) {
      state.ownerId = payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(userDataCleared, (state) => {
        state.ownerId = null;
      })
      .addMatcher(isAnyOf(tokenRefused, signedOut), (state) => {
        state.token = null;
      });
  },
});

export const { tokenRestored, restorationFailed, ownerChanged } = sessionSlice.actions;
