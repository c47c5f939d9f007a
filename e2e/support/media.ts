import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getApiUrl } from './environment';

export const PHOTO_FILE = {
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('test/fixtures/photo.jpg'),
};
/** Six seconds of VP9, which every build of Chromium plays. */
export const VIDEO_FILE = {
  name: 'video.mp4',
  mimeType: 'video/mp4',
  buffer: readFileSync('test/fixtures/video.mp4'),
};

/** Uploads PHOTO_FILE as `sender`, and posts it to the event's chat. */
export async function postPhoto(sender, event) {
  const id = randomUUID();
  const { mimeType: mime, buffer } = PHOTO_FILE;
  const { target } = await sender.api.post('/media/uploads', {
    id,
    purpose: 'message',
    eventId: event.id,
    mime,
    bytes: buffer.length,
  });
  await fetch(getApiUrl() + target, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${sender.token}`, 'Content-Type': mime },
    body: buffer,
  });
  return sender.api.post(`/chats/${event.chatId}/messages`, { id, kind: 'media', body: '' });
}

/** Opens Media Review with `files`, from a chat. */
export async function attachFiles(page, files) {
  page.once('filechooser', (chooser) => chooser.setFiles(files));
  await page.getByRole('button', { name: 'Add to chat' }).click();
  await page.getByRole('button', { name: 'Photos and videos' }).click();
}

export async function dragElement(page, locator, { x: distanceX = 0, y: distanceY = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distanceX, y + height / 2 + distanceY, { steps: 10 });
  await page.mouse.up();
}
