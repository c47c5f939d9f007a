import type { Camera, CameraAdapters } from '@/shared/device';

import { CameraPreview } from './CameraPreview';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem('device:cameraPermission') !== 'denied';
}

const camera: Camera = { requestPermission: hasPermission, hasPermission, Preview: CameraPreview };

export const previewCameraAdapters: CameraAdapters = { getCamera: () => camera };
