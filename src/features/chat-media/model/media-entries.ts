import { useMemo } from 'react';

import type { Message } from '@/shared/api';
import { useOutboxEntries, type OutboxEntry } from '@/shared/outbox';

import {
  cancelMediaOperation,
  sendMediaOperation,
  type MediaUpload,
  type OutgoingMedia,
} from './send-media';

function findEntry<Entry extends OutboxEntry<OutgoingMedia>>(
  entries: Entry[],
  messageId: string,
): Entry | undefined {
  return entries.find(({ payload }) => payload.input.id === messageId);
}

/** The chat's unsent media messages and unsent cancellations, with one entry per message. */
export function useMediaEntries(chatId: string): OutboxEntry<OutgoingMedia>[] {
  const uploads = useOutboxEntries(sendMediaOperation);
  const cancellations = useOutboxEntries(cancelMediaOperation);
  return useMemo(() => {
    const activeUploads = uploads.filter(
      ({ payload }) => !findEntry(cancellations, payload.input.id),
    );
    return [...activeUploads, ...cancellations].filter(({ payload }) => payload.chatId === chatId);
  }, [uploads, cancellations, chatId]);
}

export function useUploadEntry(messageId: string): OutboxEntry<MediaUpload> | undefined {
  return findEntry(useOutboxEntries(sendMediaOperation), messageId);
}

export function useIsMediaCancelled(message: Message): boolean {
  const cancellation = findEntry(useOutboxEntries(cancelMediaOperation), message.id);
  return message.state === 'cancelled' || cancellation !== undefined;
}
