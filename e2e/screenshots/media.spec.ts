import { readFileSync } from 'node:fs';

import { createTestEvent, createTestUser, demo, expect, getDemoUser, test } from '../support';
import { attachFiles, dragElement, PHOTO_FILE, VIDEO_FILE } from '../support/media';

const CHAT_PATH = `/chats/${demo.events.pastTrip.chatId}`;
const MEGABYTE = 1024 * 1024;

test('chat, album and viewer', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: CHAT_PATH });
  const { page } = phone;
  await expect(page.getByTestId('media-file').nth(2)).toBeVisible();
  await phone.capture('media-chat');

  const releaseRequests = await phone.holdRequests('GET /chats/*/media');
  await page.getByRole('button', { name: 'Album' }).click();
  await phone.capture('media-album-loading');
  await releaseRequests();
  await expect(page.getByRole('button', { name: /^Video, / })).toBeVisible();
  await phone.capture('media-album');

  await page.getByRole('button', { name: /^Video, / }).click();
  await phone.capture('media-viewer-video');
  await page.getByRole('button', { name: 'Previous' }).click({ clickCount: 2 });
  await phone.capture('media-viewer-photo');
});

test('failed downloads', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  const { page } = phone;
  await phone.failRequests('GET /media/*');
  await phone.openApp(CHAT_PATH);
  await expect(page.getByText('Preview only').nth(2)).toBeVisible();
  await phone.capture('media-chat-thumbnails');

  await page.getByRole('button', { name: 'Photo', exact: true }).last().click();
  await expect(page.getByText("Couldn't load this in full.")).toBeVisible();
  await phone.capture('media-viewer-error');

  await phone.goOffline();
  await expect(page.getByText("You're offline, so this is only a preview.")).toBeVisible();
  await phone.capture('media-viewer-offline');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Album' }).click();
  await expect(page.getByRole('button', { name: /^Video, / })).toBeVisible();
  await phone.capture('media-album-offline');
});

test('album error', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  await phone.failRequests('GET /chats/*/media');
  await phone.openApp(`${CHAT_PATH}/album`);
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('media-album-error');
});

test('camera denied', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  const { page } = phone;
  await page.addInitScript(() => localStorage.setItem('device:cameraPermission', 'denied'));
  await phone.openApp(CHAT_PATH);
  await page.getByRole('button', { name: 'Add to chat' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await phone.capture('media-camera-denied');
});

test('review and upload', async ({ createPhone }) => {
  const mira = await createTestUser('Mira');
  const { chatId } = await createTestEvent(mira, { title: 'Over the Alps to Venice' });
  const phone = await createPhone({ user: mira });
  const { page } = phone;
  await page.addInitScript(() =>
    localStorage.setItem('device:notificationPermission', 'undetermined'),
  );
  await phone.openApp(`/chats/${chatId}`);
  await expect(page.getByText("Don't miss your group")).toBeVisible();
  await phone.capture('notification-prompt');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('button', { name: 'Album' }).click();
  await expect(page.getByText('No photos or videos yet')).toBeVisible();
  await phone.capture('media-album-empty');
  await page.getByRole('button', { name: 'Back' }).click();

  const buffer = Buffer.concat([readFileSync('server/dev/demo/landscape.mp4')], 12 * MEGABYTE);
  await attachFiles(page, [PHOTO_FILE, { ...VIDEO_FILE, buffer }]);
  await page.getByLabel('Add a caption').fill('Both cars packed');
  await phone.capture('media-review-photo');
  await page.getByRole('radio', { name: 'Video 2' }).click();
  await page.getByLabel('Add a caption').fill('First look at the Alps');
  const endHandle = page.getByRole('slider', { name: 'End of the clip' });
  await dragElement(page, endHandle, { x: -100 });
  await phone.capture('media-review-video');
  await dragElement(page, endHandle, { x: 115 });

  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: MEGABYTE / 2,
  });
  await page.getByRole('button', { name: 'Send 2 items' }).click();
  await expect(page.getByText(/^[3-9] of 12 MB$/)).toBeVisible();
  await phone.capture('media-uploading');
  await page.getByRole('button', { name: 'Cancel upload', exact: true }).click();
  await expect(page.getByText('Upload cancelled')).toBeVisible();
  await phone.capture('media-cancelled');
});
