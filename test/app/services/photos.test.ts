import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { nativePhotos } from '@/services/native/photos';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), UploadType: { MULTIPART: 1 } }));

function mockManipulator() {
  const image = { saveAsync: jest.fn(async () => ({ uri: 'small.jpg' })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test('the camera does not open without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await nativePhotos.pickPhotos('camera', 3)).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [null, []],
  [
    ['a', 'b', 'c'],
    ['a', 'b'],
  ],
])('the library result %j becomes %j when two photos remain', async (assets, expected) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

  expect(await nativePhotos.pickPhotos('library', 2)).toEqual(expected);
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('a photo of %i × %i is resized with %j', async (width, height, expectedCalls) => {
  const { context } = mockManipulator();

  await nativePhotos.shrinkPhoto({ uri: 'sofa.heic', width, height });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('native bitmaps are released when saving fails', async () => {
  const { context, image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(nativePhotos.shrinkPhoto({ uri: 'a.jpg', width: 1, height: 1 })).rejects.toThrow();

  expect([context.release.mock.calls.length, image.release.mock.calls.length]).toEqual([1, 1]);
});

test("an upload carries the request's headers and returns the server's status", async () => {
  const upload = jest.fn(async () => ({ status: 413, body: '{}' }));
  File.mockImplementation(() => ({ upload }));
  const request = new Request('http://api.test/photos', { headers: { Authorization: 'Bearer a' } });

  const response = await nativePhotos.sendFile(request, 'small.jpg', jest.fn());

  expect(upload.mock.lastCall[1].headers).toEqual({ authorization: 'Bearer a' });
  expect(response.status).toBe(413);
});
