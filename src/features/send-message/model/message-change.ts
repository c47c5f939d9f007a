import type { Message, ReactionType } from '@/shared/api';

/** One user's change to a message. */
export type MessageChange =
  | { type: 'vote'; optionIds: string[] }
  | { type: 'tick'; itemId: string; isDone: boolean }
  | { type: 'react'; reactionType: ReactionType | null }
  | { type: 'edit'; body: string }
  | { type: 'delete' };

/** Shows the effect of an unsent change on the latest copy of the message. */
export function applyMessageChange(
  message: Message,
  change: MessageChange,
  userId: string,
  changedAt: string,
): Message {
  if (message.deletedAt) return message;

  switch (change.type) {
    case 'vote': {
      if (message.kind !== 'poll') return message;
      const options = message.payload.options.map((option) => {
        const voterIds = new Set(option.voterIds);
        if (change.optionIds.includes(option.id)) voterIds.add(userId);
        else voterIds.delete(userId);
        return { ...option, voterIds: [...voterIds] };
      });
      return { ...message, payload: { ...message.payload, options } };
    }
    case 'tick': {
      if (message.kind !== 'checklist') return message;
      const items = message.payload.items.map((item) => {
        const isChanged = item.id === change.itemId && (item.doneBy ?? userId) === userId;
        return isChanged ? { ...item, doneBy: change.isDone ? userId : undefined } : item;
      });
      return { ...message, payload: { items } };
    }
    case 'react': {
      const reactions = message.reactions.filter((reaction) => reaction.userId !== userId);
      if (change.reactionType) reactions.push({ userId, type: change.reactionType });
      return { ...message, reactions };
    }
    case 'edit':
      return { ...message, body: change.body, editedAt: changedAt };
    case 'delete':
      return {
        ...message,
        kind: 'text',
        body: '',
        payload: null,
        reactions: [],
        deletedAt: changedAt,
      };
  }
}
