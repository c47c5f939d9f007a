import { createFakeDevice } from '@test/fakes';
import { PHOTO_ASSET } from '@test/fakes/media';

import { registerDevice } from '../device';
import { pickImage } from './pick-image';

let device;
beforeEach(() => {
  device = createFakeDevice();
  registerDevice(device);
});

it('stores the picked photo as a local JPEG', async () => {
  const { image } = await pickImage('library');

  expect(image).toMatchObject({ mime: 'image/jpeg', width: 640, height: 480, bytes: 6894 });
  expect(await device.localFiles.listFileNames()).toEqual([image.fileName]);
});

it("deletes the picker's copy, which still has its GPS metadata", async () => {
  await pickImage('library');

  expect(device.localFiles.deleteTemporaryFile).toHaveBeenCalledWith(PHOTO_ASSET.uri);
});

it('reports a cancelled picker', async () => {
  device.mediaPicker.pickAssets.mockResolvedValue([]);

  expect(await pickImage('library')).toEqual({ status: 'cancelled' });
});

it.each([
  ['camera', 'permissionDenied'],
  ['library', 'picked'],
])('with the camera denied, source %s yields status %s', async (source, status) => {
  device.mediaPicker.requestCameraPermission.mockResolvedValue(false);

  expect(await pickImage(source)).toMatchObject({ status });
});

it('throws image_unreadable when the photo cannot be decoded', async () => {
  device.mediaEncoder.encodeJpeg.mockRejectedValue(new Error('decoding failed'));

  await expect(pickImage('library')).rejects.toMatchObject({ code: 'image_unreadable' });
});
