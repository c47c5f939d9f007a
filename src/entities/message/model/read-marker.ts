import { hasErrorStatus, markChatRead } from '@/shared/api';
import type { OutboxOperation } from '@/shared/outbox';

import { receiveChatUpdate } from './chat-list-cache';
import type { ReadMarker } from './chat-list-updates';

/** Sends one request for all the markers that a chat collects in `sendDelayMs`. */
export const readMarkerOperation: OutboxOperation<ReadMarker> = {
  kind: 'chat.markRead',
  getQueue: () => 'readMarkers',
  isSilent: true,
  sendDelayMs: 5_000,
  selectBatch: (entries) =>
    entries.filter(({ payload }) => payload.chatId === entries[0]?.payload.chatId),
  async sendBatch(markers, signal) {
    const { chatId, sequence } = markers.reduce((latestMarker, marker) =>
      marker.sequence > latestMarker.sequence ? marker : latestMarker,
    );
    try {
      await markChatRead(chatId, { sequence }, { signal });
      receiveChatUpdate({ chatId, readSequence: sequence });
    } catch (error) {
      // The user has left the chat, so there is no marker to move and nothing to report.
      if (!hasErrorStatus(error, 404)) throw error;
    }
  },
};
