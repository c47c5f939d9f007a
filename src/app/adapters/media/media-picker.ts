import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { MediaPicker } from '@/shared/device';

/** iOS ignores `aspect`, and its crop is always a square. */
const SQUARE_CROP_OPTIONS: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

export const mediaPicker: MediaPicker = {
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },
  async pickAssets(source, { isSquare }) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: ['images'],
      shouldDownloadFromNetwork: true,
      ...(isSquare && SQUARE_CROP_OPTIONS),
    });
    return (assets ?? []).map(({ uri }) => ({ uri }));
  },
};
