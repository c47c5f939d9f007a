import type { MediaPicker } from '@/shared/device';

import { chooseFiles } from '../browser-files';

/** The file chooser stands in for both the library and the camera. */
export const mediaPicker: MediaPicker = {
  requestCameraPermission: async () => localStorage.getItem('device:cameraPermission') !== 'denied',
  async pickAssets() {
    const files = await chooseFiles('image/*');
    return files.map((file) => ({ uri: URL.createObjectURL(file) }));
  },
};
