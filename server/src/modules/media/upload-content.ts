import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer as readToBuffer } from 'node:stream/consumers';

import type { ServerContext } from '../../context.ts';
import type { MediaMetadata, MediaRow } from '../../db/tables/media.ts';
import { runTransaction } from '../../db/transaction.ts';
import { NotFoundError, PayloadTooLargeError, type ApiError } from '../../http/errors.ts';
import { requireParticipant } from '../access/index.ts';
import { UploadCancelledError, UploadInterruptedError } from './errors.ts';
import { processImage } from './image-processing.ts';
import { enqueueObjectDeletion } from './jobs.ts';
import { createLimitedStream } from './limited-stream.ts';
import { findMedia, lockOwnedMedia, markStored, setObjectKey } from './repository.ts';
import { MAX_IMAGE_BYTES } from './rules.ts';
import type { MediaRef } from './schemas.ts';

const ABORT_POLL_INTERVAL_MS = 1000;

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

/** Replaces the received bytes with the re-encoded image. */
async function processObject(
  context: ServerContext,
  attempt: UploadAttempt,
  upload: MediaRow,
): Promise<MediaMetadata> {
  const { mediaStore } = context.adapters;
  const received = await mediaStore.readObject(attempt.objectKey);
  if (!received) return throwAbortReason(context, attempt);

  const { content, metadata } = await processImage(await readToBuffer(received), upload.purpose);
  await mediaStore.writeObject(attempt.objectKey, Readable.from(content));
  return metadata;
}

/** Keeps the object only if `markStored` committed, which it can do and still lose its reply. */
async function discardAttempt(context: ServerContext, attempt: UploadAttempt): Promise<void> {
  const upload = await findMedia(context.db, attempt.uploadId);
  if (upload?.metadata && upload.objectKey === attempt.objectKey) return;
  await context.adapters.mediaStore.deleteObject(attempt.objectKey);
}

/**
 * Stores the content of an upload. The bytes are streamed to the media store before they are
 * processed, so that a slow connection holds no memory. A replay returns the stored media.
 */
export async function storeUploadContent(
  context: ServerContext,
  userId: string,
  uploadId: string,
  { stream, declaredBytes = 0 }: UploadContent,
): Promise<MediaRef> {
  const attempt = { uploadId, objectKey: randomUUID() };
  const upload = await startAttempt(context, userId, attempt);
  if (upload.metadata) return { key: uploadId, ...upload.metadata };
  if (declaredBytes > MAX_IMAGE_BYTES) throw new PayloadTooLargeError(MAX_IMAGE_BYTES);

  try {
    await receiveObject(context, attempt, createLimitedStream(stream, MAX_IMAGE_BYTES));
    const metadata = await processObject(context, attempt, upload);
    const isStored = await markStored(context.db, uploadId, attempt.objectKey, metadata);
    if (!isStored) await throwAbortReason(context, attempt);
    return { key: uploadId, ...metadata };
  } catch (error) {
    await discardAttempt(context, attempt);
    throw error;
  }
}
