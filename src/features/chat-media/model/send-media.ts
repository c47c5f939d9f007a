import { randomUUID } from 'expo-crypto';

import { receiveMessage } from '@/entities/message';
import { cancelUpload, hasErrorCode, postMessage } from '@/shared/api';
import {
  deleteLocalFile,
  moveToCache,
  uploadFile,
  type LocalImage,
  type LocalVideo,
} from '@/shared/media-files';
import { outbox, type OutboxEntry, type OutboxOperation } from '@/shared/outbox';

export interface OutgoingMedia {
  chatId: string;
  /** `id` is also the id of the upload. */
  input: { id: string; kind: 'media'; body: string };
}

export interface MediaUpload extends OutgoingMedia {
  eventId: string;
  file: LocalImage | LocalVideo;
}

export const sendMediaOperation: OutboxOperation<MediaUpload> = {
  kind: 'media.send',
  getQueue: () => 'uploads',
  async send({ chatId, eventId, input, file }, signal) {
    const video = 'video' in file ? file.video : undefined;
    try {
      const media = await uploadFile(
        file,
        { id: input.id, purpose: 'message', eventId, chatId, video },
        signal,
      );
      receiveMessage(await postMessage(chatId, input, { signal }));
      await moveToCache(file, media);
    } catch (error) {
      // After a lost response, the message can be deleted before this entry is sent again.
      if (!hasErrorCode(error, 'upload_cancelled')) throw error;
    }
  },
};

export const cancelMediaOperation: OutboxOperation<OutgoingMedia> = {
  kind: 'media.cancel',
  getQueue: () => 'upload-cancellations',
  isSilent: true,
  async send({ input }, signal) {
    await cancelUpload(input.id, { signal }).catch((error: unknown) => {
      if (!hasErrorCode(error, 'upload_not_found')) throw error;
    });
  },
};

/** Resolves when the message is stored in the outbox. */
export function sendMediaMessage(
  upload: Omit<MediaUpload, 'input'>,
  caption: string,
): Promise<void> {
  const input = { id: randomUUID(), kind: 'media', body: caption } as const;
  return outbox.enqueue(sendMediaOperation, { ...upload, input });
}

export async function cancelMediaMessage({ id, payload }: OutboxEntry<MediaUpload>): Promise<void> {
  const { chatId, input, file } = payload;
  await outbox.enqueue(cancelMediaOperation, { chatId, input: { ...input, body: '' } });
  await outbox.discardEntries([id]);
  await deleteLocalFile(file);
}
