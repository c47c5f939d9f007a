import type { Chat, ChatPreview, Message } from '@/shared/api';

// Each update is idempotent. One that returns undefined cannot be derived from the cached list.

export interface ReadMarker {
  chatId: string;
  sequence: number;
}

interface Viewer {
  userId: string;
  findName(eventId: string, userId: string): string | undefined;
}

/** Whether `message` is unread for `userId` until the read marker passes it. */
export function countsAsUnread({ senderId, kind, state }: Message, userId: string): boolean {
  return senderId !== userId && kind !== 'system' && state === 'sent';
}

function buildPreview(
  { eventId }: Chat,
  message: Message,
  viewer: Viewer,
): ChatPreview | undefined {
  const senderName = viewer.findName(eventId, message.senderId);
  const subjectName =
    message.kind === 'system' && 'userId' in message.payload
      ? viewer.findName(eventId, message.payload.userId)
      : null;
  if (senderName === undefined || subjectName === undefined) return undefined;
  return { message, senderName, subjectName };
}

function advanceChat(chat: Chat, message: Message, viewer: Viewer): Chat | undefined {
  const { sequence, revision } = message;
  if (revision <= chat.revision) return chat;
  if (revision > chat.revision + 1) return undefined;

  if (sequence <= chat.lastSequence) {
    const preview =
      chat.preview?.message.id === message.id ? { ...chat.preview, message } : chat.preview;
    return { ...chat, revision, preview };
  }

  const preview = buildPreview(chat, message, viewer);
  const isUnread = sequence > chat.readSequence && countsAsUnread(message, viewer.userId);
  return (
    preview && {
      ...chat,
      revision,
      preview,
      lastSequence: sequence,
      lastActivityAt: message.sentAt,
      unreadCount: chat.unreadCount + (isUnread ? 1 : 0),
    }
  );
}

/** Applies a new or changed message to its chat, and to the side chat that quotes it. */
export function applyMessage(chats: Chat[], message: Message, viewer: Viewer): Chat[] | undefined {
  const listedChat = chats.find((chat) => chat.id === message.chatId);
  const advancedChat = listedChat && advanceChat(listedChat, message, viewer);
  if (!advancedChat) return undefined;

  return chats.map((chat) => {
    if (chat === listedChat) return advancedChat;
    const isQuoted = chat.parentMessage?.id === message.id && advancedChat !== listedChat;
    return isQuoted ? { ...chat, parentMessage: message } : chat;
  });
}

/** For a marker before the last message, the resulting `unreadCount` is an upper bound. */
export function estimateReadState(chat: Chat, { chatId, sequence }: ReadMarker): Chat {
  if (chat.id !== chatId || sequence <= chat.readSequence) return chat;
  const unreadCount = Math.min(chat.unreadCount, Math.max(chat.lastSequence - sequence, 0));
  return { ...chat, readSequence: sequence, unreadCount };
}

export function applyReadMarker(chats: Chat[], marker: ReadMarker): Chat[] | undefined {
  const readChats = chats.map((chat) => estimateReadState(chat, marker));
  const isExact = readChats.every((chat, index) => chat === chats[index] || chat.unreadCount === 0);
  return isExact ? readChats : undefined;
}

/** A main chat and its side chats are muted together. */
export function applyMute(chats: Chat[], chatId: string, isMuted: boolean): Chat[] | undefined {
  const eventId = chats.find((chat) => chat.id === chatId)?.eventId;
  if (!eventId) return undefined;
  return chats.map((chat) => (chat.eventId === eventId ? { ...chat, isMuted } : chat));
}
