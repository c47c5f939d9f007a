import type { ComponentType } from 'react';

export interface CameraSession {
  /** Resolves to the URI of a temporary image file. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** `session` is valid while the preview is mounted. */
  onReady(session: CameraSession): void;
  onError(): void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** Fills its parent with the back camera's image. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface CameraAdapters {
  /** Loads the camera library on the first call, which keeps it off the start-up path. */
  getCamera(): Camera;
}
