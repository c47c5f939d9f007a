import type { ServerContext } from '../../context.ts';
import type { MediaMetadata, MediaPurpose, MediaRow } from '../../db/tables/media.ts';
import { runTransaction } from '../../db/transaction.ts';
import type { Caller } from '../../http/authentication.ts';
import {
  ConflictError,
  IdConflictError,
  NotFoundError,
  PayloadTooLargeError,
  ValidationError,
} from '../../http/errors.ts';
import { requireParticipant } from '../access/index.ts';
import { UploadCancelledError } from './errors.ts';
import { enqueueObjectDeletion } from './jobs.ts';
import {
  findMediaForReader,
  lockOwnedMedia,
  markAttached,
  markDeletedByKeys,
  markDeletedByOwner,
  upsertMedia,
  type MediaIdentity,
} from './repository.ts';
import { canReadMedia, getLimitBytes } from './rules.ts';
import type { MediaRef, Upload, UploadInput } from './schemas.ts';
import { convertVideoProperties } from './video-processing.ts';

export interface ReadableMedia extends MediaMetadata {
  key: string;
  purpose: MediaPurpose;
  objectKey: string;
}

export async function createUpload(
  context: ServerContext,
  userId: string,
  { id, purpose, eventId, chatId, mime, bytes, video }: UploadInput,
): Promise<Upload> {
  if (eventId) await requireParticipant(context, eventId, userId);
  if (bytes > getLimitBytes(mime)) throw new PayloadTooLargeError(getLimitBytes(mime));

  const upload = await upsertMedia(
    context.db,
    { key: id, ownerId: userId, purpose, eventId },
    {
      chatId,
      declaredMime: mime,
      declaredProperties: video && (await convertVideoProperties(video)),
    },
  );
  if (!upload) throw new IdConflictError(id);
  if (upload.status === 'deleted') throw new UploadCancelledError(id);
  return {
    id,
    target: `/media/uploads/${id}`,
    media: upload.metadata ? { key: id, ...upload.metadata } : undefined,
  };
}

/**
 * Deletes an upload, so that a PUT in progress fails with 409 `upload_cancelled`. `markMessage`
 * runs in the same transaction. Attached media can be cancelled only if it is a message's.
 */
export async function cancelUpload(
  context: ServerContext,
  userId: string,
  uploadId: string,
  markMessage: (context: ServerContext, upload: MediaRow) => Promise<void>,
): Promise<void> {
  const { objectKey } = await runTransaction(context, async (context) => {
    const upload = await lockOwnedMedia(context.db, uploadId, userId);
    if (!upload) throw new NotFoundError('upload', uploadId);
    if (upload.status === 'attached' && upload.purpose !== 'message') {
      throw new ConflictError('upload_attached', `upload ${uploadId} is already in use`);
    }
    await deleteMedia(context, [uploadId]);
    if (upload.purpose === 'message' && upload.status !== 'deleted')
      await markMessage(context, upload);
    return upload;
  });
  // The job deletes the object too, but the response promises that it is already gone.
  if (objectKey) await context.adapters.mediaStore.deleteObject(objectKey);
}

/**
 * Exempts a stored upload from expiry. Call it in the transaction that writes the record that
 * refers to the key. It is idempotent, and throws 422 unless every field of `identity` matches.
 */
export async function attachMedia(
  context: ServerContext,
  identity: MediaIdentity,
): Promise<MediaRef> {
  const metadata = await markAttached(context.db, identity);
  if (!metadata) {
    throw new ValidationError(
      'media_not_uploaded',
      `key ${identity.key} is not a completed ${identity.purpose} upload of the caller`,
    );
  }
  return { key: identity.key, ...metadata };
}

/** Makes the media unreadable on commit. A job then deletes the objects. */
export async function deleteMedia(context: ServerContext, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await runTransaction(context, async (context) => {
    await enqueueObjectDeletion(context, await markDeletedByKeys(context.db, keys));
  });
}

/** As `deleteMedia`, for everything that the user has uploaded. */
export function deleteUserMedia(context: ServerContext, userId: string): Promise<void> {
  return runTransaction(context, async (context) => {
    await enqueueObjectDeletion(context, await markDeletedByOwner(context.db, userId));
  });
}

/** Throws 404 unless the media has content and the caller may read it. */
export async function requireReadableMedia(
  context: ServerContext,
  { userId, isStaff }: Caller,
  key: string,
): Promise<ReadableMedia> {
  const row = await findMediaForReader(context.db, key, userId);
  if (!row?.objectKey || !row.metadata) throw new NotFoundError('media', key);

  const { purpose, objectKey, metadata, ...access } = row;
  if (!canReadMedia(purpose, { ...access, isStaff })) throw new NotFoundError('media', key);
  return { ...metadata, key, purpose, objectKey };
}
