import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingGateway } from './types';

export const expoSharingGateway: SharingGateway = {
  // The file stays in the private cache: on Android the receiving app reads it after `shareAsync` resolves.
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
