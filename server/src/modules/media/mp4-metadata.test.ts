import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';

import { expect, it } from 'vitest';

import { createMp4MetadataEraser } from './mp4-metadata.ts';

function buildBox(type, ...contents) {
  const box = Buffer.concat([
    Buffer.alloc(4),
    ...[type, ...contents].map((part) => Buffer.from(part)),
  ]);
  box.writeUInt32BE(box.length);
  return box;
}

function eraseMetadata(content, chunkBytes = 64) {
  const chunks = [];
  for (let offset = 0; offset < content.length; offset += chunkBytes) {
    chunks.push(Buffer.from(content.subarray(offset, offset + chunkBytes)));
  }
  return readToBuffer(Readable.from(chunks).pipe(createMp4MetadataEraser()));
}

it.each([
  ['located-video.mp4', 'loci'],
  ['located-video.mov', '+48.1374+011.5755'],
])('removes the position from %s and keeps its size', async (fileName, positionMarker) => {
  const input = readFileSync(new URL(`../../../test/fixtures/${fileName}`, import.meta.url));

  const output = await eraseMetadata(input);

  expect(input.includes(positionMarker)).toBe(true);
  expect(output.includes(positionMarker)).toBe(false);
  expect(output).toHaveLength(input.length);
});

it.each([1, 3, 9, 1000])(
  'changes only the metadata boxes, in chunks of %i bytes',
  async (chunkBytes) => {
    const buildFile = (trackBox, movieBox) =>
      Buffer.concat([
        buildBox('mdat', buildBox('udta', 'frame data')),
        buildBox('moov', buildBox('trak', buildBox('tkhd', 'rotation'), trackBox), movieBox),
      ]);
    const input = buildFile(buildBox('udta', 'gps'), buildBox('meta', 'gps'));

    const output = await eraseMetadata(input, chunkBytes);

    expect(output).toEqual(buildFile(buildBox('free', '\0\0\0'), buildBox('free', '\0\0\0')));
  },
);

it('finds the metadata after a box with a 64-bit size', async () => {
  const largeBox = buildBox('mdat', Buffer.alloc(8), 'frame data');
  largeBox.writeUInt32BE(1);
  largeBox.writeBigUInt64BE(BigInt(largeBox.length), 8);

  const output = await eraseMetadata(Buffer.concat([largeBox, buildBox('meta', 'gps')]), 5);

  expect(output).toEqual(Buffer.concat([largeBox, buildBox('free', '\0\0\0')]));
});

it.each([
  ['a box that extends to the end', '\0\0\0\0mdat\0\0\0\x0budtagps'],
  ['a truncated header', '\0\0\0'],
])('passes %s through', async (_name, text) => {
  expect(await eraseMetadata(Buffer.from(text))).toEqual(Buffer.from(text));
});
