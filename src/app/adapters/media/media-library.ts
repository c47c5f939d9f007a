import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibrary } from '@/shared/device';

const IS_WRITE_ONLY = true;

export const mediaLibrary: MediaLibrary = {
  async requestPermission() {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    return granted;
  },
  async saveFile(uri) {
    await Asset.create(uri);
  },
};
