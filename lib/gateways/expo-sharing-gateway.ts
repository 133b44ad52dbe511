import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { MINUTE_MS } from '../../domain/core/durations';
import type { SharingGateway } from './types';

const SHARED_DIRECTORY_NAME = 'shared-files';
/** On Android `shareAsync` resolves with the chooser's result, and the receiving app may read the file later. */
const ANDROID_DELETION_DELAY_MS = 10 * MINUTE_MS;
/** Release 1.1.0 left payroll files in the cache's root. */
const PAYROLL_FILE_PATTERN = /^payroll-.*\.csv$/;

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Deletes the files of an earlier process that ended before its deletion timer. */
export function deleteSharedFiles(): void {
  for (const entry of Paths.cache.list()) {
    if (entry.name === SHARED_DIRECTORY_NAME || PAYROLL_FILE_PATTERN.test(entry.name)) entry.delete();
  }
}

/** Shared files hold bank details or pay, so none stays in the cache. */
export function createExpoSharingGateway({ isIos }: { isIos: boolean }): SharingGateway {
  return {
    async shareFile({ name, mimeType, content, encoding = 'utf8' }) {
      // One directory per share, so that a timer cannot delete a later file of the same name.
      const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME, randomUUID());
      try {
        directory.create({ intermediates: true });
        const file = new File(directory, name);
        file.create();
        file.write(content, { encoding });
        await shareAsync(file.uri, { mimeType });
      } catch (error) {
        deleteDirectory(directory);
        throw error;
      }
      if (isIos) deleteDirectory(directory);
      else setTimeout(() => deleteDirectory(directory), ANDROID_DELETION_DELAY_MS);
    },
  };
}
