import * as Location from 'expo-location';

import type { LocationService, PermissionState } from '../types';

const ATTEMPT_TIMEOUT_MS = 6_000;

function convertPermission({ granted, status }: Location.PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
}

/** getCurrentPositionAsync has no timeout, and can stay pending indoors. */
function readPosition(accuracy: Location.Accuracy): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), ATTEMPT_TIMEOUT_MS);
    // With location switched off, Android would show its dialog for every attempt.
    Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const nativeLocation: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    const position =
      (await readPosition(Location.Accuracy.High)) ??
      (await readPosition(Location.Accuracy.Balanced));
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
