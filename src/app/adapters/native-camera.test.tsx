import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { nativeCameraAdapters } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/Camera/photo.jpg' });
    render = () => null;
  },
}));

const camera = nativeCameraAdapters.getCamera();

it('reports a denied permission request', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.requestPermission()).toBe(false);
});

it('takes a picture once the camera is ready', async () => {
  const onReady = jest.fn();
  render(<camera.Preview isTorchOn={false} onReady={onReady} onError={jest.fn()} />);

  screen.UNSAFE_getByType(CameraView).props.onCameraReady();

  const [session] = onReady.mock.lastCall;
  expect(await session.takePicture()).toBe('file:///cache/Camera/photo.jpg');
});
