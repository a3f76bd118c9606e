import * as Haptics from 'expo-haptics';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { nativeHaptics } from '@/services/native/haptics';
import { nativeImageSharing } from '@/services/native/imageSharing';
import { nativeLocation } from '@/services/native/location';
import { nativeNetwork } from '@/services/native/network';
import { nativeSecureStorage } from '@/services/native/secureStorage';

jest.mock('expo-haptics');
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-secure-store');
jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const neverResolve = () => new Promise(() => undefined);

test('a position that never arrives is requested again at lower accuracy', async () => {
  jest
    .mocked(Location.getCurrentPositionAsync)
    .mockImplementation(async ({ accuracy }) =>
      accuracy === Location.Accuracy.High
        ? neverResolve()
        : { coords: { latitude: 24, longitude: 46 } },
    );

  const position = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(6_000);

  expect(await position).toEqual({ lat: 24, lng: 46 });
});

test('the position is null after both attempts time out', async () => {
  jest.mocked(Location.getCurrentPositionAsync).mockImplementation(neverResolve);

  const position = nativeLocation.getPosition();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(await position).toBeNull();
});

test('an unknown network state counts as connected', async () => {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({});

  expect(await nativeNetwork.isConnected()).toBe(true);
});

test('the token is stored for this device only', async () => {
  await nativeSecureStorage.setItem('accessToken', 'token-1');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('success plays the notification haptic', () => {
  nativeHaptics.play('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test.each(['/tmp/view.png', 'file:///tmp/view.png'])(
  'the capture %s is shared as a URL',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);

    await nativeImageSharing.shareView({ current: null }, 'Invoice');

    expect(jest.mocked(Sharing.shareAsync).mock.lastCall[0]).toBe('file:///tmp/view.png');
  },
);
