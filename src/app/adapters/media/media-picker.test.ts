import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { mediaPicker } from './media-picker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PHOTO = { type: 'image', uri: 'file:///cache/photo.heic', width: 4032, height: 3024 };

it('returns the photo that was chosen in the library', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await mediaPicker.pickAssets('library', {})).toEqual([{ uri: PHOTO.uri }]);
});

it('returns no assets when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await mediaPicker.pickAssets('library', {})).toEqual([]);
});

it('opens the camera with a square crop', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  await mediaPicker.pickAssets('camera', { isSquare: true });

  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] }),
  );
});

it('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await mediaPicker.requestCameraPermission()).toBe(false);
});

it('selects several photos and videos, and describes each video', async () => {
  const video = {
    type: 'video',
    uri: 'file:///cache/a.mov',
    mimeType: 'video/quicktime',
    duration: 6033.3,
    fileSize: 900,
  };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [video] });

  const assets = await mediaPicker.pickAssets('library', {
    mediaTypes: ['images', 'videos'],
    selectionLimit: 30,
  });

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 30 }),
  );
  expect(assets[0].video).toEqual({ mime: 'video/quicktime', durationMs: 6033, bytes: 900 });
});
