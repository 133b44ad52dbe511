import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { MAX_PHOTO_BASE64_LENGTH } from '../../domain/core/limits';
import type { PhotoGateway, PhotoResult } from './types';

/** The encodings are tried in order until the JPEG is within the size limit. */
const ENCODINGS = [
  { maxSideLength: 2000, compress: 0.7 },
  { maxSideLength: 1600, compress: 0.6 },
  { maxSideLength: 1200, compress: 0.5 },
];

const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** The picker and the resizer each write a copy of the identity document to the app's cache. */
function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Deletes the photos that an earlier process left in the cache, unless they are newer than `maxModifiedAt`. */
export function deleteCachedPhotos(maxModifiedAt = Infinity): void {
  const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  for (const entry of directories.flatMap((directory) => (directory.exists ? directory.list() : []))) {
    if ((entry.info().modificationTime ?? 0) <= maxModifiedAt) entry.delete();
  }
}

async function encodeWithinLimit(uri: string): Promise<PhotoResult> {
  // The picker reports a size of 0 when the system does not provide one, so the decoded image's size is used.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  for (const { maxSideLength, compress } of ENCODINGS) {
    const scale = Math.min(1, maxSideLength / Math.max(width, height));
    const image = await ImageManipulator.manipulate(original)
      .resize({ width: Math.round(width * scale) })
      .renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    deleteCachedFile(saved.uri);
    const { base64 } = saved;
    if (base64 && base64.length <= MAX_PHOTO_BASE64_LENGTH) return { status: 'picked', jpegBase64: base64 };
  }
  return { status: 'too_large' };
}

async function readPickedPhoto({ assets }: ImagePickerResult): Promise<PhotoResult> {
  const uri = assets?.[0]?.uri;
  if (uri === undefined) return { status: 'cancelled' };
  try {
    return await encodeWithinLimit(uri);
  } finally {
    deleteCachedFile(uri);
  }
}

export const expoPhotoGateway: PhotoGateway = {
  async pickPhoto(source) {
    // The system's photo library picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return readPickedPhoto(await launchPicker({ mediaTypes: 'images' }));
  },

  async recoverPhoto() {
    const result = await getPendingResultAsync();
    if (result === null) return { status: 'cancelled' };
    if ('code' in result)
      throw new Error(`The image picker failed with code ${result.code}: ${result.message}`);
    // The pending result is a copy, and the picker does not delete the camera's original.
    return readPickedPhoto(result).finally(() => deleteCachedPhotos());
  },
};
