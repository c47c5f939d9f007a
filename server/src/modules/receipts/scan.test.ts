import { readFile } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();
const user = await createTestUser(server);
const receipt = await readFile(new URL('../../../dev/demo/receipt.jpg', import.meta.url));
const blankImage = await sharp({
  create: { width: 64, height: 8, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

function scanImage(content) {
  return user.api.post('/receipts/scan?currency=EUR').type('jpeg').send(content);
}

describe('POST /receipts/scan', { timeout: 120_000 }, () => {
  it('reads a tilted receipt that is stored sideways with an EXIF orientation', async () => {
    const photo = await sharp(receipt).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();

    const { body } = await scanImage(photo);

    expect(body).toEqual({ totalMinor: 8640, date: '2026-07-03' });
  });

  it('returns nulls for an image without text', async () => {
    expect((await scanImage(blankImage)).body).toEqual({ totalMinor: null, date: null });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['a truncated image', receipt.subarray(0, 2000)],
    ['an empty body', undefined],
  ])('returns 422 for %s', async (_case, content) => {
    expect((await scanImage(content)).status).toBe(422);
  });
});

describe('OCR engine', { timeout: 120_000 }, () => {
  const { ocrEngine } = server.context.adapters;

  it('refuses the ninth queued image', async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 9 }, () => ocrEngine.recognizeLines(blankImage)),
    );

    expect(results.slice(7)).toMatchObject([
      { value: [] },
      { reason: { code: 'scan_queue_full' } },
    ]);
  });

  it('starts a new process after a failure', async () => {
    await expect(ocrEngine.recognizeLines(Buffer.from('not an image'))).rejects.toMatchObject({
      code: 'scan_failed',
    });

    expect(await ocrEngine.recognizeLines(blankImage)).toEqual([]);
  });
});
