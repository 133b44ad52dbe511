import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MINUTE_MS } from '../../domain/core/durations';
import { createExpoSharingGateway, deleteSharedFiles } from './expo-sharing-gateway';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-file-system', () => ({ Directory: jest.fn(), File: jest.fn(), Paths: {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PAYROLL_FILE = { name: 'payroll.csv', mimeType: 'text/csv', content: 'a,b' };

/** The mock cache: each file's content and encoding, by URI. */
let cachedFiles;

function createDirectory(uri) {
  const listUris = () => [...cachedFiles.keys()].filter((fileUri) => fileUri.startsWith(uri));
  return {
    uri,
    name: uri.split('/').at(-1),
    exists: true,
    create: jest.fn(),
    delete: () => listUris().forEach((fileUri) => cachedFiles.delete(fileUri)),
    list: () => listUris().map((fileUri) => createDirectory(fileUri.split('/', 2).join('/'))),
  };
}

const shareFile = (platform, file) => createExpoSharingGateway(platform).shareFile(file);

beforeEach(() => {
  jest.useFakeTimers();
  cachedFiles = new Map();
  Paths.cache = createDirectory('cache');
  Directory.mockImplementation((parent, ...names) => createDirectory([parent.uri, ...names].join('/')));
  File.mockImplementation((directory, name) => {
    const uri = `${directory.uri}/${name}`;
    return {
      uri,
      create: jest.fn(),
      write: (content, options) => cachedFiles.set(uri, { content, ...options }),
    };
  });
  shareAsync.mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

test('shares a PDF decoded from base64', async () => {
  let sharedFile;
  shareAsync.mockImplementation(async (uri) => void (sharedFile = cachedFiles.get(uri)));

  await shareFile(
    { isIos: true },
    { name: 'a.pdf', mimeType: 'application/pdf', content: 'JVBE', encoding: 'base64' },
  );

  expect(sharedFile).toEqual({ content: 'JVBE', encoding: 'base64' });
});

test('deletes the file when the share sheet closes on iOS', async () => {
  await shareFile({ isIos: true }, PAYROLL_FILE);

  expect(cachedFiles.size).toBe(0);
});

test('deletes the files of an earlier process and of release 1.1.0, and no others', () => {
  for (const path of ['shared-files/id/a.pdf', 'payroll-2027-01-04-run-1.csv', 'map-tiles']) {
    cachedFiles.set(`cache/${path}`, {});
  }

  deleteSharedFiles();

  expect([...cachedFiles.keys()]).toEqual(['cache/map-tiles']);
});

describe('on Android', () => {
  test.each([
    [9, 1],
    [10, 0],
  ])('%d minutes after the share, the cache has %d files', async (minuteCount, expectedCount) => {
    await shareFile({ isIos: false }, PAYROLL_FILE);

    jest.advanceTimersByTime(minuteCount * MINUTE_MS);

    expect(cachedFiles.size).toBe(expectedCount);
  });

  test('deletes the file at once when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('No activity'));

    await expect(shareFile({ isIos: false }, PAYROLL_FILE)).rejects.toThrow('No activity');

    expect(cachedFiles.size).toBe(0);
  });
});
