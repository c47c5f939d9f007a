import type { MediaPicker, PickedAsset } from '@/shared/device';

import { chooseFiles } from '../browser-files';
import { loadVideo } from './video-editor';

const ACCEPTED_TYPES = { images: 'image/*', videos: 'video/mp4,video/quicktime' };

async function convertFile(file: File): Promise<PickedAsset> {
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { uri };
  const { duration } = await loadVideo(uri);
  return {
    uri,
    video: { mime: 'video/mp4', durationMs: Math.round(duration * 1000), bytes: file.size },
  };
}

/** The file chooser stands in for both the library and the camera. */
export const mediaPicker: MediaPicker = {
  requestCameraPermission: async () => localStorage.getItem('device:cameraPermission') !== 'denied',
  async pickAssets(_source, { mediaTypes = ['images'], selectionLimit = 1 }) {
    const accept = mediaTypes.map((mediaType) => ACCEPTED_TYPES[mediaType]).join();
    const files = await chooseFiles(accept, selectionLimit > 1);
    return Promise.all(files.slice(0, selectionLimit).map(convertFile));
  },
};
