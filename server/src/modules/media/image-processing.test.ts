import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createTestImage } from '../../../test/support/media.ts';
import { processImage } from './image-processing.ts';

it('applies the EXIF orientation', async () => {
  const content = await createTestImage().withMetadata({ orientation: 6 }).toBuffer();

  const { metadata } = await processImage(content, 'message');

  expect(metadata).toMatchObject({ width: 480, height: 640 });
});

it.each(['png', 'webp'])('converts %s to JPEG', async (format) => {
  const input = await createTestImage().toFormat(format).toBuffer();

  const { content } = await processImage(input, 'message');

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg' });
});

it('renders transparent pixels as white', async () => {
  const create = { width: 1, height: 1, channels: 4, background: 'transparent' };

  const { content } = await processImage(await sharp({ create }).png().toBuffer(), 'message');

  expect([...(await sharp(content).raw().toBuffer())]).toEqual([255, 255, 255]);
});

it('crops an avatar to 512x512', async () => {
  const { metadata } = await processImage(await createTestImage().toBuffer(), 'avatar');

  expect(metadata).toMatchObject({ width: 512, height: 512 });
});

it('scales a photo down to 4096 pixels on its long edge', async () => {
  const content = await createTestImage({ width: 8192, height: 200 }).toBuffer();

  const { metadata } = await processImage(content, 'message');

  expect(metadata).toMatchObject({ width: 4096, height: 100 });
});

it('keeps the thumbnail of an incompressible image within 8,000 characters', async () => {
  const raw = { width: 160, height: 160, channels: 3 };
  const content = await sharp(randomBytes(160 * 160 * 3), { raw })
    .png()
    .toBuffer();

  const { metadata } = await processImage(content, 'message');

  expect(metadata.thumbBase64.length).toBeLessThanOrEqual(8000);
  const thumbnail = await sharp(Buffer.from(metadata.thumbBase64, 'base64')).metadata();
  expect(thumbnail.format).toBe('jpeg');
});

it.each([
  ['HTML', '<!doctype html><script>alert(1)</script>'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>'],
  ['an empty body', ''],
])('refuses %s', async (_name, text) => {
  await expect(processImage(Buffer.from(text), 'message')).rejects.toMatchObject({
    code: 'unsupported_media_type',
  });
});

it('refuses a truncated JPEG', async () => {
  const content = await createTestImage().toBuffer();

  await expect(processImage(content.subarray(0, 600), 'message')).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});

it('refuses an image whose header declares more than 100 megapixels', async () => {
  const content = await createTestImage().toBuffer();
  const frameHeaderIndex = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(20_000, frameHeaderIndex + 5);
  content.writeUInt16BE(20_000, frameHeaderIndex + 7);

  await expect(processImage(content, 'message')).rejects.toMatchObject({ code: 'image_too_large' });
});
