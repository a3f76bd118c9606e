import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionState } from '@/services/types';

interface NotificationPermissionState {
  /** Null until the system has been read. */
  isPermitted: boolean | null;
  /** Android reports a permission that was never requested as denied, so the app remembers. */
  wasRequested: boolean;
}

const initialState: NotificationPermissionState = { isPermitted: null, wasRequested: false };

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<boolean>) {
      state.isPermitted = payload;
    },
    permissionAnswered: (_, { payload }: PayloadAction<boolean>) => ({
      isPermitted: payload,
      wasRequested: true,
    }),
  },
  selectors: {
    selectNotificationPermission({ isPermitted, wasRequested }): PermissionState {
      if (isPermitted) return 'granted';
      return wasRequested ? 'denied' : 'undetermined';
    },
  },
});

export const { permissionRead, permissionAnswered } = notificationPermissionSlice.actions;
export const { selectNotificationPermission } = notificationPermissionSlice.selectors;
