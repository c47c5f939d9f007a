import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/shared/device';

function Preview({ isTorchOn, onReady, onError }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);

  async function takePicture(): Promise<string> {
    const picture = await viewRef.current?.takePictureAsync({ quality: 0.9 });
    if (!picture) throw new Error('takePicture was called while the preview is not mounted');
    return picture.uri;
  }

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={() => onReady({ takePicture })}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  Preview,
};
