import { createFakeDevice } from '@test/fakes';
import { PHOTO_ASSET } from '@test/fakes/media';
import { renderHook, waitFor } from '@testing-library/react-native';

import { registerDevice } from '../device';
import { outbox } from '../outbox';
import { clearUserData } from '../user-data';
import { deleteUnusedLocalFiles, importLocalFile, useLocalFileUri } from './local-files';

const OPERATION = { kind: 'test', getQueue: () => 'test' };

let localFiles;
beforeEach(() => {
  const device = createFakeDevice();
  registerDevice(device);
  localFiles = device.localFiles;
});

describe('deleteUnusedLocalFiles', () => {
  it('keeps a file of an earlier process only if an outbox entry names it', async () => {
    await localFiles.importFile(PHOTO_ASSET.uri, 'queued.jpg');
    await localFiles.importFile(PHOTO_ASSET.uri, 'unused.jpg');
    await outbox.enqueue(OPERATION, { receipt: { fileName: 'queued.jpg' } });

    await deleteUnusedLocalFiles();

    expect(await localFiles.listFileNames()).toEqual(['queued.jpg']);
  });

  it('keeps a file that this process created', async () => {
    const { fileName } = await importLocalFile(PHOTO_ASSET.uri, 'image/jpeg');

    await deleteUnusedLocalFiles();

    expect(await localFiles.listFileNames()).toEqual([fileName]);
  });
});

it('deletes every file with the user data', async () => {
  await importLocalFile(PHOTO_ASSET.uri, 'image/jpeg');

  await clearUserData();

  expect(await localFiles.listFileNames()).toEqual([]);
});

it.each([
  ['photo.jpg', 'file:///uploads/photo.jpg'],
  ['missing.jpg', null],
])('useLocalFileUri resolves %s to %s', async (fileName, expectedUri) => {
  await localFiles.importFile(PHOTO_ASSET.uri, 'photo.jpg');

  const { result } = renderHook(() => useLocalFileUri(fileName));

  await waitFor(() => expect(result.current).toBe(expectedUri));
});
