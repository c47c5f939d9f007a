import type { CameraAdapters } from '@/shared/device';

export const nativeCameraAdapters: CameraAdapters = {
  getCamera: () => require('./native-camera').nativeCamera,
};
