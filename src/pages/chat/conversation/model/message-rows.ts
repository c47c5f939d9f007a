import { countsAsUnread } from '@/entities/message';
import {
  applyMessageChange,
  buildPendingMessage,
  type ChangeEntry,
  type MessageEntry,
} from '@/features/send-message';
import type { Message } from '@/shared/api';

const MAX_GROUP_INTERVAL_MS = 5 * 60 * 1000;
const MIN_MERGED_JOIN_COUNT = 3;

/** One row of the list. The dividers are part of a row, so that every row's key is a message id. */
export interface MessageRow {
  /** With the user's unsent changes applied. */
  message: Message;
  /** Set while the message is in the outbox. */
  entry?: MessageEntry;
  hasUnsentChanges: boolean;
  isOwn: boolean;
  hasDayDivider: boolean;
  hasUnreadDivider: boolean;
  isGroupStart: boolean;
  isGroupEnd: boolean;
  /** The number of joins that directly follow this one and share its row. */
  laterJoinCount?: number;
}

/** The read marker at the instant the chat was opened. */
interface ReadSnapshot {
  readSequence: number;
  openedAt: string;
}

interface MessageRowInput {
  messages?: Message[];
  entries: MessageEntry[];
  changeEntries?: ChangeEntry[];
  userId: string;
  readSnapshot?: ReadSnapshot;
  hasOlderMessages?: boolean;
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.sentAt).toDateString() === new Date(second.sentAt).toDateString();
}

function isSameGroup(previous: Message, message: Message): boolean {
  return (
    previous.senderId === message.senderId &&
    previous.kind !== 'system' &&
    message.kind !== 'system' &&
    Date.parse(message.sentAt) - Date.parse(previous.sentAt) <= MAX_GROUP_INTERVAL_MS
  );
}

function isJoin({ message }: MessageRow): boolean {
  return message.kind === 'system' && message.payload.type === 'participantJoined';
}

function mergeJoinRows(rows: MessageRow[]): MessageRow[] {
  const runs: [MessageRow, ...MessageRow[]][] = [];
  for (const row of rows) {
    const lastRun = runs.at(-1);
    if (lastRun && isJoin(lastRun[0]) && isJoin(row) && !row.hasDayDivider) lastRun.push(row);
    else runs.push([row]);
  }
  return runs.flatMap((run) =>
    run.length < MIN_MERGED_JOIN_COUNT ? run : { ...run[0], laterJoinCount: run.length - 1 },
  );
}

/** Lists the server's messages and then the unsent ones, with their dividers and groups. */
export function buildMessageRows(input: MessageRowInput): MessageRow[] {
  const {
    messages = [],
    entries,
    changeEntries = [],
    userId,
    readSnapshot,
    hasOlderMessages,
  } = input;
  const firstUnreadMessage = messages.find(
    (message) =>
      readSnapshot &&
      message.sequence > readSnapshot.readSequence &&
      message.sentAt <= readSnapshot.openedAt &&
      countsAsUnread(message, userId),
  );
  const rows: MessageRow[] = [];

  function appendRow(baseMessage: Message, entry?: MessageEntry): void {
    const changes = changeEntries.filter(
      ({ payload, status }) => payload.messageId === baseMessage.id && status !== 'rejected',
    );
    const message = changes.reduce(
      (result, { payload, createdAt }) =>
        applyMessageChange(result, payload.change, userId, createdAt),
      baseMessage,
    );
    const previousRow = rows.at(-1);
    const hasDayDivider = !previousRow || !isSameDay(previousRow.message, message);
    const hasUnreadDivider = baseMessage === firstUnreadMessage;
    const isGroupStart =
      hasDayDivider || hasUnreadDivider || !isSameGroup(previousRow.message, message);
    const isOwn = message.senderId === userId;

    if (previousRow) previousRow.isGroupEnd = isGroupStart;
    rows.push({
      message,
      entry,
      hasUnsentChanges: changes.length > 0,
      isOwn,
      hasDayDivider,
      hasUnreadDivider,
      isGroupStart,
      isGroupEnd: true,
    });
  }

  for (const message of messages) appendRow(message);
  for (const entry of entries) {
    // The socket event can arrive before the response that removes the entry.
    const isSent = messages.some((message) => message.id === entry.payload.input.id);
    if (!isSent) appendRow(buildPendingMessage(entry, userId), entry);
  }

  const mergedRows = mergeJoinRows(rows);
  // The first row's height depends on the message before it. Hiding the row until that message
  // is loaded keeps the list from shifting when an older page arrives.
  return hasOlderMessages && mergedRows.length > 1 ? mergedRows.slice(1) : mergedRows;
}
