import { onlineManager } from '@tanstack/react-query';
import { createFakeDevice } from '@test/fakes';
import { createTestUser } from '@test/support/test-api';
import { randomUUID } from 'expo-crypto';

import { registerDevice } from '../device';
import { getFailureOutcome } from '../outbox/retry-policy';
import { saveSession } from '../session';
import { deleteLocalFile } from './local-files';
import { importImage, pickImage } from './pick-image';
import { uploadFile } from './upload';

let user;
let device;
let image;
let identity;

beforeAll(async () => {
  user = await createTestUser('Mira');
});

beforeEach(async () => {
  device = createFakeDevice();
  registerDevice(device);
  onlineManager.setOnline(true);
  await saveSession({ token: user.token, userId: user.id, isProfileComplete: true });
  ({ image } = await pickImage('library'));
  identity = { id: randomUUID(), purpose: 'avatar' };
});

/** Uploads `file`, and resolves to the changes that its failure makes to an outbox entry. */
function getOutboxChanges(file) {
  return uploadFile(file, identity).catch((error) => getFailureOutcome(error, 0, false).changes);
}

it('stores the image on the server', async () => {
  const media = await uploadFile(image, identity);

  const content = await user.api.get(`/media/${identity.id}`, { responseType: 'arraybuffer' });
  expect(content.byteLength).toBe(media.bytes);
});

it('does not send stored content again', async () => {
  const media = await uploadFile(image, identity);

  const replayedMedia = await uploadFile(image, identity);

  expect(replayedMedia).toEqual(media);
  expect(device.localFiles.uploadFile).toHaveBeenCalledTimes(1);
});

it("is rejected with the server's reason when the content is not an image", async () => {
  const textFile = await importImage(__filename);

  expect(await getOutboxChanges(textFile)).toMatchObject({
    status: 'rejected',
    error: { code: 'unsupported_media_type' },
  });
});

it('is rejected when the local file is missing', async () => {
  await deleteLocalFile(image);

  expect(await getOutboxChanges(image)).toMatchObject({
    status: 'rejected',
    error: { code: 'local_file_missing' },
  });
});

it('uses up a retry when the transfer breaks while the phone is online', async () => {
  device.localFiles.uploadFile.mockRejectedValue(new Error('connection reset'));

  expect(await getOutboxChanges(image)).toMatchObject({ status: 'pending', failureCount: 1 });
});

it('uses up no retry when the transfer breaks because the phone went offline', async () => {
  device.localFiles.uploadFile.mockRejectedValue(new Error('connection lost'));
  onlineManager.setOnline(false);

  expect(await getOutboxChanges(image)).toBeUndefined();
});

it("does not take a captive portal's page for a success", async () => {
  device.localFiles.uploadFile.mockResolvedValue({ status: 200, body: '<html>Sign in</html>' });

  expect(await getOutboxChanges(image)).toMatchObject({ status: 'pending' });
});
