import { PHOTO_ASSET, VIDEO_ASSET } from '@test/fakes/media';
import { createTestEvent, pressButton, renderApp } from '@test/support';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const MEGABYTE = 1024 * 1024;

async function openReview(assets) {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  const app = await renderApp({ user: organiser, path: `/chats/${event.chatId}` });
  app.device.mediaPicker.pickAssets.mockResolvedValue(assets);
  await pressButton('Add to chat');
  await pressButton('Photos and videos');
  await screen.findByLabelText('Add a caption');

  const waitForMessages = (expected) =>
    waitFor(async () => {
      const { items } = await organiser.api.get(`/chats/${event.chatId}/messages`);
      expect(items.reverse()).toMatchObject(expected);
    });
  return { ...app, waitForMessages };
}

function adjustHandle(label, actionName) {
  fireEvent(screen.getByTestId('trim-track'), 'layout', {
    nativeEvent: { layout: { width: 290 } },
  });
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

it('sends a photo and a trimmed video in order, each with its caption', async () => {
  const { device, waitForMessages } = await openReview([PHOTO_ASSET, VIDEO_ASSET]);
  fireEvent.changeText(screen.getByLabelText('Add a caption'), 'Packed');
  fireEvent.press(screen.getByLabelText('Video 2'));
  fireEvent.changeText(screen.getByLabelText('Add a caption'), 'The Alps');
  adjustHandle('Start of the clip', 'increment');

  await pressButton('Send 2 items');

  await waitForMessages([
    { body: 'Packed', media: { mime: 'image/jpeg' } },
    { body: 'The Alps', media: { mime: 'video/mp4', durationMs: 5000, trimStartMs: 1000 } },
  ]);
  expect(device.videoEditor.trimVideo).toHaveBeenCalledWith(VIDEO_ASSET.uri, {
    startMs: 1000,
    endMs: 6000,
  });
});

it('shows no trim handle before the track is measured', async () => {
  await openReview([VIDEO_ASSET]);

  expect(screen.queryByLabelText(/of the clip$/)).not.toBeOnTheScreen();
});

it('does not send an item that was removed from the selection', async () => {
  const { waitForMessages } = await openReview([PHOTO_ASSET, VIDEO_ASSET]);

  await pressButton('Remove from selection');
  await pressButton('Send');

  await waitForMessages([{ media: { mime: 'video/mp4' } }]);
});

it('offers the settings when the camera is denied', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  const { device } = await renderApp({ user: organiser, path: `/chats/${event.chatId}` });
  device.mediaPicker.requestCameraPermission.mockResolvedValue(false);
  await pressButton('Add to chat');
  await pressButton('Take a photo');

  await pressButton('Open Settings');

  await waitFor(() => expect(device.openSettings).toHaveBeenCalled());
});

it('shows a sent photo from its local file, without a download', async () => {
  const { device } = await openReview([PHOTO_ASSET]);

  await pressButton('Send');

  await screen.findByTestId('media-file');
  expect(device.mediaCache.downloadFile).not.toHaveBeenCalled();
});

it('asks for a shorter clip while a video is over 100 MB', async () => {
  await openReview([{ ...VIDEO_ASSET, video: { ...VIDEO_ASSET.video, bytes: 110 * MEGABYTE } }]);
  const warning = screen.getByText('Videos can be up to 100 MB. Trim this one to 0:05 or less.');

  adjustHandle('End of the clip', 'decrement');

  expect(warning).not.toBeOnTheScreen();
});

it('keeps the caption when the photo cannot be prepared', async () => {
  const { device } = await openReview([PHOTO_ASSET]);
  device.mediaEncoder.encodeJpeg.mockRejectedValue(new Error('no space left'));
  fireEvent.changeText(screen.getByLabelText('Add a caption'), 'Packed');

  await pressButton('Send');

  await screen.findByText("This photo couldn't be opened. Try another one.");
  expect(screen.getByLabelText('Add a caption')).toHaveDisplayValue('Packed');
});

it('acceptance 7: cancelling an upload aborts it and shows the message as cancelled', async () => {
  const { device, waitForMessages } = await openReview([VIDEO_ASSET]);
  device.localFiles.uploadFile.mockImplementation((_fileName, { signal, onProgress }) => {
    onProgress(2000);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await pressButton('Send');
  await screen.findByText('0.1 of 0.1 MB');

  await pressButton('Cancel upload');

  await waitForMessages([{ state: 'cancelled' }]);
  expect(await screen.findByText('Upload cancelled')).toBeOnTheScreen();
  expect(device.localFiles.uploadFile.mock.lastCall[1].signal.aborted).toBe(true);
});

it('offers "Tap to retry" after 3 retries', async () => {
  const { device, waitForMessages } = await openReview([PHOTO_ASSET]);
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex += 1) {
    device.localFiles.uploadFile.mockRejectedValueOnce(new Error('connection reset'));
  }
  await pressButton('Send');

  fireEvent.press(await screen.findByText(/Tap to retry/));

  await waitForMessages([{ state: 'sent' }]);
  expect(device.localFiles.uploadFile).toHaveBeenCalledTimes(5);
});

it('sends a video that was queued offline after a restart', async () => {
  const app = await openReview([VIDEO_ASSET]);
  await app.setOnline(false);
  await pressButton('Send');
  await screen.findByLabelText('Cancel upload');

  await app.restart();
  await app.setOnline(true);

  await app.waitForMessages([{ media: { mime: 'video/mp4' } }]);
});
