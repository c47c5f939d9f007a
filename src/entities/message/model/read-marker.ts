import { hasErrorStatus, markChatRead, type Chat } from '@/shared/api';
import { outbox, type OutboxOperation } from '@/shared/outbox';

import { updateListedChats } from './chat-list-cache';

interface ReadMarker {
  chatId: string;
  sequence: number;
}

export function applyReadMarker(chat: Chat, { chatId, sequence }: ReadMarker): Chat {
  if (chat.id !== chatId || sequence <= chat.readSequence) return chat;
  const unreadCount = Math.min(chat.unreadCount, Math.max(chat.lastSequence - sequence, 0));
  return { ...chat, readSequence: sequence, unreadCount };
}

export const readMarkerOperation: OutboxOperation<ReadMarker> = {
  kind: 'chat.markRead',
  getQueue: () => 'readMarkers',
  isSilent: true,
  async send(marker, signal) {
    try {
      await markChatRead(marker.chatId, { sequence: marker.sequence }, { signal });
    } catch (error) {
      // The user has left the chat, so there is no marker to move and nothing to report.
      if (!hasErrorStatus(error, 404)) throw error;
    }
    updateListedChats((chat) => applyReadMarker(chat, marker));
  },
};

/** Queues `marker` in place of the chat's earlier unsent markers. */
export async function enqueueReadMarker(marker: ReadMarker): Promise<void> {
  const supersededEntryIds = outbox
    .listEntries(readMarkerOperation)
    .filter(({ payload }) => payload.chatId === marker.chatId)
    .map((entry) => entry.id);
  await outbox.enqueue(readMarkerOperation, marker);
  if (supersededEntryIds.length > 0) await outbox.discardEntries(supersededEntryIds);
}
