import { Directory, File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { deleteCachedPhotos, expoPhotoGateway } from './expo-photo-gateway';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/picked.heic';
const PICKER_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };
const CAMERA_URI = 'file:///cache/ImagePicker/camera.jpg';
const MODIFIED_AT = 1000;
const MAX_BASE64_LENGTH = 1_200_000;

let cachedUris;
let savedImages;

/** The nth saved JPEG has the nth of `base64Lengths`. */
function mockImage({ width = 4000, height = 3000, base64Lengths = [4] } = {}) {
  const createResizedImage = (resizedWidth) => ({
    async saveAsync({ compress }) {
      const uri = `file:///cache/resized-${savedImages.length}.jpg`;
      const base64 = 'A'.repeat(base64Lengths[savedImages.length]);
      cachedUris.add(uri);
      savedImages.push({ width: resizedWidth, compress });
      return { uri, base64 };
    },
  });
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ width, height }),
    resize: (size) => ({ renderAsync: async () => createResizedImage(size.width) }),
  });
}

const createFile = (uri) => ({
  exists: cachedUris.has(uri),
  info: () => ({ modificationTime: MODIFIED_AT }),
  delete: () => cachedUris.delete(uri),
});

function createDirectory(_parent, name) {
  const files = [...cachedUris].filter((uri) => uri.startsWith(`file:///cache/${name}/`)).map(createFile);
  return { exists: files.length > 0, list: () => files };
}

beforeEach(() => {
  cachedUris = new Set([PICKED_URI]);
  savedImages = [];
  File.mockImplementation(createFile);
  Directory.mockImplementation(createDirectory);
  launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  mockImage();
});

describe('resizing', () => {
  test.each([
    [4000, 3000, 2000],
    [3000, 4000, 1500],
    [800, 600, 800],
  ])('scales a photo of %i by %i pixels to a width of %i', async (width, height, expectedWidth) => {
    mockImage({ width, height });

    await expoPhotoGateway.pickPhoto('library');

    expect(savedImages).toEqual([{ width: expectedWidth, compress: 0.7 }]);
  });

  test('lowers the size and quality until the JPEG fits', async () => {
    mockImage({ base64Lengths: [MAX_BASE64_LENGTH + 1, MAX_BASE64_LENGTH] });

    await expoPhotoGateway.pickPhoto('library');

    expect(savedImages).toEqual([
      { width: 2000, compress: 0.7 },
      { width: 1600, compress: 0.6 },
    ]);
  });

  test('reports a photo that exceeds the limit at every encoding', async () => {
    mockImage({ base64Lengths: Array(3).fill(MAX_BASE64_LENGTH + 1) });

    expect(await expoPhotoGateway.pickPhoto('library')).toEqual({ status: 'too_large' });
  });
});

describe('the cache', () => {
  test('keeps neither the picked file nor any resized file', async () => {
    mockImage({ base64Lengths: [MAX_BASE64_LENGTH + 1, 4] });

    await expoPhotoGateway.pickPhoto('library');

    expect([...cachedUris]).toEqual([]);
  });

  test('does not keep a picked file that fails to decode', async () => {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('Corrupt')) });

    await expect(expoPhotoGateway.pickPhoto('library')).rejects.toThrow('Corrupt');

    expect([...cachedUris]).toEqual([]);
  });
});

describe('deleteCachedPhotos', () => {
  test('deletes the files of the picker and the resizer, and no others', () => {
    cachedUris = new Set([CAMERA_URI, 'file:///cache/ImageManipulator/a.jpg', 'file:///cache/maps/tile.png']);

    deleteCachedPhotos(MODIFIED_AT);

    expect([...cachedUris]).toEqual(['file:///cache/maps/tile.png']);
  });

  test('keeps a file that is newer than maxModifiedAt', () => {
    cachedUris = new Set([CAMERA_URI]);

    deleteCachedPhotos(MODIFIED_AT - 1);

    expect([...cachedUris]).toEqual([CAMERA_URI]);
  });
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotoGateway.pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports a cancelled camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoGateway.pickPhoto('camera')).toEqual({ status: 'cancelled' });
});

describe('recoverPhoto', () => {
  test('returns the photo that was taken before Android destroyed the activity', async () => {
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    expect(await expoPhotoGateway.recoverPhoto()).toEqual({ status: 'picked', jpegBase64: 'AAAA' });
  });

  test('deletes the original that the camera wrote', async () => {
    cachedUris.add(CAMERA_URI);
    getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

    await expoPhotoGateway.recoverPhoto();

    expect([...cachedUris]).toEqual([]);
  });

  test('returns cancelled when no result is pending', async () => {
    getPendingResultAsync.mockResolvedValue(null);

    expect(await expoPhotoGateway.recoverPhoto()).toEqual({ status: 'cancelled' });
  });

  test('rejects when the pending result is an error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

    await expect(expoPhotoGateway.recoverPhoto()).rejects.toThrow('ERR_READ');
  });
});
