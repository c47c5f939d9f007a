import { readFileSync } from 'node:fs';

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

/** Opens Media Review with `files`, from a chat. */
export async function attachFiles(page, files) {
  page.once('filechooser', (chooser) => chooser.setFiles(files));
  await page.getByRole('button', { name: 'Add to chat' }).click();
  await page.getByRole('button', { name: 'Photos and videos' }).click();
}

export async function dragHorizontally(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
