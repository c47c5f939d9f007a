import { pipeline } from 'node:stream/promises';

import type { Request, Response } from 'express';

import type { ByteRange, MediaStore } from '../../adapters/media-store.ts';
import { ApiError, NotFoundError } from '../../http/errors.ts';
import type { ReadableMedia } from './service.ts';

const UNSATISFIABLE_RANGE = -1;
/** The content of a key never changes. */
const IMMUTABLE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** A malformed Range header, or one with several ranges, is ignored as RFC 9110 allows. */
function parseRange(request: Request, response: Response, bytes: number): ByteRange | undefined {
  const ranges = request.range(bytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${bytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `the content has ${bytes} bytes`);
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  return isSingleRange ? ranges[0] : undefined;
}

/** Streams the media's object, or the requested range of it, as the response. */
export async function sendMedia(
  mediaStore: MediaStore,
  media: ReadableMedia,
  request: Request,
  response: Response,
): Promise<void> {
  const range = parseRange(request, response, media.bytes);
  const content = await mediaStore.readObject(media.objectKey, range);
  if (!content) throw new NotFoundError('media', media.key);

  response.set({
    'Content-Type': media.mime,
    'Content-Length': range ? range.end - range.start + 1 : media.bytes,
    'Accept-Ranges': 'bytes',
    'Cache-Control': media.purpose === 'idDocument' ? 'no-store' : IMMUTABLE_CACHE_CONTROL,
  });
  response.vary('Authorization');
  if (range) {
    response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${media.bytes}`);
  }

  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    const isClientDisconnect = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
    if (!isClientDisconnect) throw error;
  });
}
