import { shareAsync } from 'expo-sharing';

import type { SharingService } from '@/services';

import { writeCacheFile } from './files';

export const deviceSharing: SharingService = {
  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: file.mimeType });
  },
};
