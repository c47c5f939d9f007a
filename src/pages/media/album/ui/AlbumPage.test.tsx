import { PHOTO_ASSET, VIDEO_ASSET } from '@test/fakes/media';
import { createFakeDevice, createTestEvent, pressButton, renderApp } from '@test/support';
import { postTestMedia } from '@test/support/media';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Opens the album after Jonas has sent `assets`, with the captions "Caption 1" and so on. */
async function openAlbum(assets, device = createFakeDevice()) {
  const {
    event,
    organiser,
    members: [jonas],
  } = await createTestEvent();
  for (const [index, asset] of assets.entries())
    await postTestMedia(jonas, event, asset, `Caption ${index + 1}`);
  await renderApp({ user: organiser, path: `/chats/${event.chatId}/album`, device });
  return { event, organiser, jonas, device };
}

it('replaces the empty state when someone sends a photo', async () => {
  const { event, jonas } = await openAlbum([]);
  await screen.findByText('No photos or videos yet');

  await postTestMedia(jonas, event, PHOTO_ASSET);

  expect(await screen.findByLabelText(/^Photo, /)).toBeOnTheScreen();
});

it('shows the thumbnail and a percentage until the file has been downloaded', async () => {
  const device = createFakeDevice();
  let finishDownload;
  device.mediaCache.downloadFile.mockImplementation((_fileName, { onProgress }) => {
    onProgress(1000);
    return new Promise((resolve) => (finishDownload = resolve));
  });
  await openAlbum([PHOTO_ASSET], device);

  await screen.findByText(/^\d+%$/);
  expect(screen.getByTestId('media-thumbnail')).toBeOnTheScreen();
  finishDownload('file:///cache/photo.jpg');

  expect(await screen.findByTestId('media-file')).toBeOnTheScreen();
});

describe('the viewer', () => {
  it('steps from a photo to a video, which it streams with the bearer token', async () => {
    const { organiser } = await openAlbum([VIDEO_ASSET, PHOTO_ASSET]);
    await pressButton(/^Photo, /);
    await screen.findByText('Caption 2');

    await pressButton('Next');

    const player = await screen.findByTestId('video-player');
    expect(player.props.source.headers).toEqual({ Authorization: `Bearer ${organiser.token}` });
  });

  it('shows the item of a pressed thumbnail', async () => {
    await openAlbum([VIDEO_ASSET, PHOTO_ASSET, PHOTO_ASSET]);
    await pressButton(/^Video, /);

    fireEvent.press((await screen.findAllByRole('radio'))[0]);

    expect(await screen.findByText('Caption 3')).toBeOnTheScreen();
  });

  it('shares the file of a photo', async () => {
    const { device } = await openAlbum([PHOTO_ASSET]);
    await pressButton(/^Photo, /);

    await pressButton('Share');

    await waitFor(() =>
      expect(device.sharing.shareLocalFile).toHaveBeenCalledWith(
        expect.stringMatching(/\.jpg$/),
        'image/jpeg',
      ),
    );
  });

  it('downloads a video and saves it to the library', async () => {
    const { device } = await openAlbum([VIDEO_ASSET]);
    await pressButton(/^Video, /);

    await pressButton('Save to library');

    await screen.findByText('Saved to your library');
    expect(device.mediaLibrary.saveFile).toHaveBeenCalledWith(expect.stringMatching(/\.mp4$/));
  });

  it('explains a denied library permission', async () => {
    const { device } = await openAlbum([PHOTO_ASSET]);
    device.mediaLibrary.requestPermission.mockResolvedValue(false);
    await pressButton(/^Photo, /);

    await pressButton('Save to library');

    expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  });
});
