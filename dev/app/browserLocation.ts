import type { LocationService, PermissionState } from '@/services/types';

const POSITION_TIMEOUT_MS = 8_000;

async function getPermission(): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

const getPosition: LocationService['getPosition'] = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: 60_000 },
    );
  });

export const browserLocation: LocationService = {
  getPermission,
  getPosition,
  // A browser asks for the permission at the first position request.
  requestPermission: async () => ((await getPosition()) ? 'granted' : 'denied'),
};
