import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { Camera, DosePhoto } from '@/services/services';

import { deleteIfPresent } from './files';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding also drops the original's metadata. */
async function createResizedPhoto({ uri, width, height }: ImagePickerAsset): Promise<DosePhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  return {
    dataUri: `data:image/jpeg;base64,${saved.base64}`,
    // React Native's FormData takes a file as this descriptor, where the web's takes a Blob.
    formPart: { uri: saved.uri, name: 'dose.jpg', type: 'image/jpeg' } as unknown as Blob,
    discard: () => deleteIfPresent(new File(saved.uri)),
  };
}

export const camera: Camera = {
  async capturePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { kind: 'denied' };

    const original = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!original) return { kind: 'cancelled' };
    try {
      return { kind: 'captured', photo: await createResizedPhoto(original) };
    } finally {
      deleteIfPresent(new File(original.uri));
    }
  },
};
