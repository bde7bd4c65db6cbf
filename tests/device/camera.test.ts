import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { camera } from '@/device/camera';
import type { DosePhoto } from '@/services/services';

import { files } from '../support/fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../support/fake-file-system'));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function prepareCamera(size = { width: 4000, height: 3000 }) {
  files.clear();
  files.set('cache/original.jpg', '');
  async function saveAsync() {
    files.set('cache/resized.jpg', '');
    return { uri: 'cache/resized.jpg', base64: 'AAAA' };
  }
  const context = { resize: jest.fn(), renderAsync: jest.fn(async () => ({ saveAsync })) };
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'cache/original.jpg', ...size }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1200, height: 900 }, []],
])('resizes a photo of %j with %j', async (size, expectedCalls) => {
  const context = prepareCamera(size);

  await camera.capturePhoto();

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('leaves no file once the photo is discarded', async () => {
  prepareCamera();
  const { photo } = (await camera.capturePhoto()) as { photo: DosePhoto };

  photo.discard();

  expect(files.size).toBe(0);
});

test('deletes the original when resizing fails', async () => {
  prepareCamera().renderAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(camera.capturePhoto()).rejects.toThrow('Out of memory');

  expect(files.size).toBe(0);
});

test('reports a denied permission', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await camera.capturePhoto()).toEqual({ kind: 'denied' });
});

test('reports that the user closed the camera', async () => {
  prepareCamera();
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.capturePhoto()).toEqual({ kind: 'cancelled' });
});
