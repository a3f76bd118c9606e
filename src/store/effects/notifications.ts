import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { generatedApi } from '../api/generated';
import { permissionAnswered, permissionRead } from '../slices/notificationPermission';
import { userDataCleared } from '../slices/session';
import type { Effect } from '../types';

/** Keeps the server informed of the system permission, without which it sends no SMS alert. */
export const syncNotificationPermission: Effect = (context) => {
  const { dispatch, getState, services, startListening } = context;
  let lastReport: { token: string | null; granted: boolean } | undefined;

  async function readPermission() {
    dispatch(permissionRead(await services.notifications.isPermitted()));
  }

  async function reportPermission() {
    const { token } = getState().session;
    const granted = getState().notificationPermission.isPermitted;
    if (granted === null || !services.socket.isConnected()) return;
    if (lastReport?.token === token && lastReport.granted === granted) return;

    lastReport = { token, granted };
    const { initiate } = generatedApi.endpoints.reportNotificationPermission;
    const request = initiate({ notificationPermissionReport: { granted } }, { track: false });
    if ((await dispatch(request)).error) lastReport = undefined;
  }

  void readPermission();
  return [
    // The customer may have changed it in the system settings.
    startListening({ actionCreator: baseApi.internalActions.onFocus, effect: readPermission }),
    startListening({
      matcher: isAnyOf(permissionRead, permissionAnswered),
      effect: reportPermission,
    }),
    services.socket.onConnect(() => void reportPermission()),
  ];
};

/** The next person to hold the phone must not read the last customer's messages. */
export const dismissPreviousNotifications: Effect = ({ services, startListening }) => [
  startListening({
    actionCreator: userDataCleared,
    effect: () => services.notifications.dismissAll(),
  }),
];
