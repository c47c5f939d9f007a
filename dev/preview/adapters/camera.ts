import type { CameraAdapters } from '@/shared/device';

export const previewCameraAdapters: CameraAdapters = {};
