import type { ServerContext } from '../../context.ts';
import { ValidationError } from '../../http/errors.ts';
import { requireMessageAccess } from './chat-access.ts';
import type { Checklist, Poll, ReactionType } from './payload-schemas.ts';
import { reviseMessage } from './revise-message.ts';
import type { Message } from './schemas.ts';
import { pollVoteSocketEvent } from './socket-events.ts';

// A vote, a tick or a reaction sets one user's state and leaves everyone else's as it is.

function createKindError({ id, kind }: Message, expectedKind: string): ValidationError {
  return new ValidationError(
    'wrong_message_kind',
    `message ${id} has kind ${kind}, expected ${expectedKind}`,
  );
}

function requireItemIds(items: { id: string }[], itemIds: string[]): void {
  const unknownId = itemIds.find((itemId) => !items.some((item) => item.id === itemId));
  if (unknownId) {
    throw new ValidationError('unknown_item', `the message has no option or item ${unknownId}`);
  }
}

function applyVote(poll: Poll, userId: string, optionIds: string[]): Poll {
  requireItemIds(poll.options, optionIds);
  if (!poll.multi && new Set(optionIds).size > 1) {
    throw new ValidationError('too_many_options', 'a poll without multi takes at most 1 option');
  }
  const options = poll.options.map((option) => {
    const voterIds = new Set(option.voterIds);
    if (optionIds.includes(option.id)) voterIds.add(userId);
    else voterIds.delete(userId);
    return { ...option, voterIds: [...voterIds] };
  });
  return { ...poll, options };
}

/** The first tick of an item stays until the same user removes it. */
function applyTick(
  { items }: Checklist,
  userId: string,
  itemId: string,
  isDone: boolean,
): Checklist {
  requireItemIds(items, [itemId]);
  return {
    items: items.map((item) => {
      const { id, text, doneBy = userId } = item;
      if (id !== itemId || doneBy !== userId) return item;
      return isDone ? { id, text, doneBy } : { id, text };
    }),
  };
}

/** Replaces the user's selection. An empty `optionIds` withdraws the vote. */
export async function setVote(
  context: ServerContext,
  userId: string,
  messageId: string,
  optionIds: string[],
): Promise<Message> {
  const { chat } = await requireMessageAccess(context, messageId, userId);
  return reviseMessage(
    context,
    chat,
    messageId,
    (message) => {
      if (message.kind !== 'poll') throw createKindError(message, 'poll');
      return { payload: applyVote(message.payload, userId, optionIds) };
    },
    pollVoteSocketEvent,
  );
}

export async function setChecklistTick(
  context: ServerContext,
  userId: string,
  messageId: string,
  { itemId, isDone }: { itemId: string; isDone: boolean },
): Promise<Message> {
  const { chat } = await requireMessageAccess(context, messageId, userId);
  return reviseMessage(context, chat, messageId, (message) => {
    if (message.kind !== 'checklist') throw createKindError(message, 'checklist');
    return { payload: applyTick(message.payload, userId, itemId, isDone) };
  });
}

/** A user has at most one reaction to a message. A null `type` removes it. */
export async function setReaction(
  context: ServerContext,
  userId: string,
  messageId: string,
  type: ReactionType | null,
): Promise<Message> {
  const { chat } = await requireMessageAccess(context, messageId, userId);
  return reviseMessage(context, chat, messageId, (message) => {
    if (message.kind === 'system') throw createKindError(message, 'a user message');
    const reactionsByUserId = new Map(
      message.reactions.map((reaction) => [reaction.userId, reaction]),
    );
    if (type) reactionsByUserId.set(userId, { userId, type });
    else reactionsByUserId.delete(userId);
    return { reactions: [...reactionsByUserId.values()] };
  });
}
