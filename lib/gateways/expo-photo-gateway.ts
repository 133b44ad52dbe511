import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { MAX_PHOTO_BASE64_LENGTH } from '../../domain/core/limits';
import type { PhotoGateway, PhotoResult } from './types';

/** Tried in order, until the JPEG fits. */
const ENCODINGS = [
  { maxSideLength: 2000, compress: 0.7 },
  { maxSideLength: 1600, compress: 0.6 },
  { maxSideLength: 1200, compress: 0.5 },
];

async function encodeWithinLimit(uri: string): Promise<PhotoResult> {
  // The picker reports a size of 0 when the system does not provide one, so the decoded image's size is used.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  for (const { maxSideLength, compress } of ENCODINGS) {
    const scale = Math.min(1, maxSideLength / Math.max(width, height));
    const image = await ImageManipulator.manipulate(original)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    if (base64 && base64.length <= MAX_PHOTO_BASE64_LENGTH) return { status: 'picked', jpegBase64: base64 };
  }
  return { status: 'too_large' };
}

export const expoPhotoGateway: PhotoGateway = {
  async pickPhoto(source) {
    // The system's photo library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? encodeWithinLimit(asset.uri) : { status: 'cancelled' };
  },
};
