import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotosService } from '@/services';

import { writeCacheFile } from './files';

const WRITE_ONLY = true;

export const devicePhotos: PhotosService = {
  async saveImage(file) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY);
    if (!granted) return 'denied';
    await Asset.create(writeCacheFile(file));
    return 'saved';
  },
};
