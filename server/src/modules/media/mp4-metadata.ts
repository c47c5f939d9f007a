import { Transform } from 'node:stream';

// An MP4 or QuickTime file is a tree of boxes (ISO/IEC 14496-12). A box starts with a 32-bit size
// and a 4-character type. Size 1 means that a 64-bit size follows, and size 0 "to the end".
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

const CONTAINER_TYPES = ['moov', 'trak'];
/** Android writes the position to `udta`, iOS to `meta`, and editors to XMP in `uuid`. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];

interface BoxHeader {
  type: string;
  headerBytes: number;
  contentBytes: number;
}

/** Returns undefined if `data` ends within the header. */
function readBoxHeader(data: Buffer, offset: number): BoxHeader | undefined {
  if (data.length - offset < HEADER_BYTES) return undefined;
  const shortSize = data.readUInt32BE(offset);
  const headerBytes = shortSize === 1 ? LARGE_HEADER_BYTES : HEADER_BYTES;
  if (data.length - offset < headerBytes) return undefined;

  const size = shortSize === 1 ? Number(data.readBigUInt64BE(offset + HEADER_BYTES)) : shortSize;
  return {
    type: data.toString('latin1', offset + 4, offset + HEADER_BYTES),
    headerBytes,
    contentBytes: size < headerBytes ? Infinity : size - headerBytes,
  };
}

/**
 * Turns a video's metadata boxes, which hold its GPS position, into zero-filled `free` boxes. It
 * changes its chunks in place. Every offset stays valid, so nothing is buffered or re-encoded.
 */
export function createMp4MetadataEraser(): Transform {
  let partialHeader: Buffer = Buffer.alloc(0);
  let remainingContentBytes = 0;
  let isErasing = false;

  /** Returns the offset up to which `data` is processed. */
  function eraseMetadata(data: Buffer): number {
    let offset = 0;
    for (;;) {
      const contentBytes = Math.min(remainingContentBytes, data.length - offset);
      if (isErasing) data.fill(0, offset, offset + contentBytes);
      offset += contentBytes;
      remainingContentBytes -= contentBytes;

      const box = readBoxHeader(data, offset);
      if (!box) return offset;
      isErasing = METADATA_TYPES.includes(box.type);
      if (isErasing) data.write('free', offset + 4, 'latin1');
      offset += box.headerBytes;
      remainingContentBytes = CONTAINER_TYPES.includes(box.type) ? 0 : box.contentBytes;
    }
  }

  return new Transform({
    transform(chunk: Buffer, _encoding, callback) {
      const data = partialHeader.length > 0 ? Buffer.concat([partialHeader, chunk]) : chunk;
      const endOffset = eraseMetadata(data);
      partialHeader = data.subarray(endOffset);
      callback(null, endOffset > 0 ? data.subarray(0, endOffset) : undefined);
    },
    flush: (callback) => callback(null, partialHeader),
  });
}
