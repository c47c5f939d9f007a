import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';

import type { ByteRange } from '../../adapters/media-store.ts';
import type { ServerContext } from '../../context.ts';
import type { MediaMetadata, MediaRow } from '../../db/tables/media.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError, PayloadTooLargeError, type ApiError } from '../../http/errors.ts';
import { requireParticipant } from '../access/index.ts';
import { requireContentType } from './content-type.ts';
import { UploadCancelledError, UploadInterruptedError } from './errors.ts';
import { processImage } from './image-processing.ts';
import { enqueueObjectDeletion } from './jobs.ts';
import { LimitedStream } from './limited-stream.ts';
import { createMp4MetadataEraser } from './mp4-metadata.ts';
import { findMedia, lockOwnedMedia, markStored, setObjectKey } from './repository.ts';
import { getLimitBytes, isVideoMime, VIDEO_MIME_TYPES } from './rules.ts';
import type { MediaRef } from './schemas.ts';

const ABORT_POLL_INTERVAL_MS = 1000;
const FILE_HEADER_RANGE: ByteRange = { start: 0, end: 4099 };
const UNKNOWN_PROPERTIES = { width: 0, height: 0, thumbBase64: '' };

interface UploadContent {
  stream: Readable;
  /** The Content-Length header, which a chunked request does not have. */
  declaredBytes?: number;
}

/** One PUT request. It can complete only while the upload's row holds its `objectKey`. */
interface UploadAttempt {
  uploadId: string;
  objectKey: string;
}

/** Makes `attempt` the current one, unless the upload already has its content. */
function startAttempt(
  context: ServerContext,
  userId: string,
  { uploadId, objectKey }: UploadAttempt,
): Promise<MediaRow> {
  return runTransaction(context, async (context) => {
    const upload = await lockOwnedMedia(context.db, uploadId, userId);
    if (!upload) throw new NotFoundError('upload', uploadId);
    if (upload.eventId) await requireParticipant(context, upload.eventId, userId);
    if (upload.status === 'deleted') throw new UploadCancelledError(uploadId);

    if (upload.status === 'pending') {
      await setObjectKey(context.db, uploadId, objectKey);
      if (upload.objectKey) await enqueueObjectDeletion(context, [upload.objectKey]);
    }
    return upload;
  });
}

/** Reads the database, because the cancel or the later PUT can reach another server process. */
async function findAbortReason(
  context: ServerContext,
  { uploadId, objectKey }: UploadAttempt,
): Promise<ApiError | undefined> {
  const upload = await findMedia(context.db, uploadId);
  if (!upload || upload.status === 'deleted') return new UploadCancelledError(uploadId);
  if (upload.objectKey === objectKey) return undefined;
  return new UploadInterruptedError(`a later PUT of upload ${uploadId} replaced this one`);
}

async function throwAbortReason(context: ServerContext, attempt: UploadAttempt): Promise<never> {
  const abortReason = await findAbortReason(context, attempt);
  throw abortReason ?? new Error(`object ${attempt.objectKey} is missing from the media store`);
}

async function receiveObject(
  context: ServerContext,
  attempt: UploadAttempt,
  content: Readable,
): Promise<void> {
  const pollTimer = setInterval(() => {
    findAbortReason(context, attempt).then(
      (abortReason) => abortReason && content.destroy(abortReason),
      (error) => context.logger.warn({ error }, 'upload status poll failed'),
    );
  }, ABORT_POLL_INTERVAL_MS);
  try {
    await context.adapters.mediaStore.writeObject(attempt.objectKey, content);
  } finally {
    clearInterval(pollTimer);
  }
}

async function readReceivedBytes(
  context: ServerContext,
  attempt: UploadAttempt,
  range?: ByteRange,
): Promise<Buffer> {
  const received = await context.adapters.mediaStore.readObject(attempt.objectKey, range);
  return received ? readToBuffer(received) : throwAbortReason(context, attempt);
}

/** The image is stored before it is re-encoded, so that a slow connection holds no memory. */
async function storeImage(
  context: ServerContext,
  attempt: UploadAttempt,
  upload: MediaRow,
  body: LimitedStream,
): Promise<MediaMetadata> {
  await receiveObject(context, attempt, body);
  const received = await readReceivedBytes(context, attempt);
  const { content, metadata } = await processImage(received, upload.purpose);
  await context.adapters.mediaStore.writeObject(attempt.objectKey, Readable.from(content));
  return metadata;
}

async function storeVideo(
  context: ServerContext,
  attempt: UploadAttempt,
  upload: MediaRow,
  body: LimitedStream,
): Promise<MediaMetadata> {
  const eraser = createMp4MetadataEraser();
  body.on('error', (error) => eraser.destroy(error));
  await receiveObject(context, attempt, body.pipe(eraser));

  const header = await readReceivedBytes(context, attempt, FILE_HEADER_RANGE);
  const mime = await requireContentType(header, VIDEO_MIME_TYPES);
  return { ...UNKNOWN_PROPERTIES, ...upload.declaredProperties, mime, bytes: body.byteCount };
}

/** Keeps the object only if `markStored` committed, which it can do and still lose its reply. */
async function discardAttempt(context: ServerContext, attempt: UploadAttempt): Promise<void> {
  const upload = await findMedia(context.db, attempt.uploadId);
  if (upload?.metadata && upload.objectKey === attempt.objectKey) return;
  await context.adapters.mediaStore.deleteObject(attempt.objectKey);
}

/** Streams the content of an upload to the media store. A replay returns the stored media. */
export async function storeUploadContent(
  context: ServerContext,
  userId: string,
  uploadId: string,
  { stream, declaredBytes = 0 }: UploadContent,
): Promise<MediaRef> {
  const attempt = { uploadId, objectKey: randomUUID() };
  const upload = await startAttempt(context, userId, attempt);
  if (upload.metadata) return { key: uploadId, ...upload.metadata };
  const limitBytes = getLimitBytes(upload.declaredMime);
  if (declaredBytes > limitBytes) throw new PayloadTooLargeError(limitBytes);

  try {
    const storeContent = isVideoMime(upload.declaredMime) ? storeVideo : storeImage;
    const body = new LimitedStream(stream, limitBytes);
    const metadata = await storeContent(context, attempt, upload, body);
    const isStored = await markStored(context.db, uploadId, attempt.objectKey, metadata);
    if (!isStored) await throwAbortReason(context, attempt);
    return { key: uploadId, ...metadata };
  } catch (error) {
    await discardAttempt(context, attempt);
    throw error;
  }
}
