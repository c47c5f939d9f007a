import type { Message } from '@/shared/api';

import type { MessageEntry } from './send-message';

/** Builds the message that the server will store for `entry`, without a sequence or a revision. */
export function buildPendingMessage(
  { payload, createdAt }: MessageEntry,
  senderId: string,
): Message {
  const { chatId, input } = payload;
  const fields = {
    chatId,
    senderId,
    sequence: 0,
    revision: 0,
    state: 'sending' as const,
    reactions: [],
    replyCount: 0,
    isPinned: false,
    sentAt: createdAt,
    editedAt: null,
    deletedAt: null,
  };

  switch (input.kind) {
    case 'text':
      return { ...input, ...fields, payload: null };
    case 'media':
      return { ...input, ...fields, payload: null, media: null };
    case 'location':
      return { ...input, ...fields };
    case 'poll': {
      const options = input.payload.options.map((option) => ({ ...option, voterIds: [] }));
      return { ...input, ...fields, payload: { ...input.payload, options } };
    }
    case 'checklist': {
      const items = input.payload.items.map(({ isDone, ...item }) => ({
        ...item,
        doneBy: isDone ? senderId : undefined,
      }));
      return { ...input, ...fields, payload: { items } };
    }
  }
}
