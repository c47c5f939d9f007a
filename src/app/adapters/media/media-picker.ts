import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { MediaPicker, PickedAsset } from '@/shared/device';

/** iOS ignores `aspect`, and its crop is always a square. */
const SQUARE_CROP_OPTIONS: ImagePickerOptions = { allowsEditing: true, aspect: [1, 1] };

function convertAsset({ uri, type, duration, fileSize, mimeType }: ImagePickerAsset): PickedAsset {
  if (type !== 'video') return { uri };
  const mime = mimeType === 'video/quicktime' ? mimeType : 'video/mp4';
  return { uri, video: { mime, durationMs: Math.round(duration ?? 0), bytes: fileSize ?? 0 } };
}

export const mediaPicker: MediaPicker = {
  async requestCameraPermission() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted;
  },
  async pickAssets(source, { isSquare, mediaTypes = ['images'], selectionLimit = 1 }) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes,
      selectionLimit,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: selectionLimit > 1,
      shouldDownloadFromNetwork: true,
      ...(isSquare && SQUARE_CROP_OPTIONS),
    });
    return (assets ?? []).map(convertAsset);
  },
};
