import type { ServerContext } from '../../context.ts';
import { attachMedia } from '../media/index.ts';
import type { NewMessage } from './message-repository.ts';
import type { MessageInput } from './schemas.ts';

/** Converts an input to what is stored for its kind. A media message has the id of its upload. */
export async function buildMessageContent(
  context: ServerContext,
  eventId: string,
  senderId: string,
  input: MessageInput,
): Promise<Pick<NewMessage, 'payload' | 'media'>> {
  switch (input.kind) {
    case 'text':
      return {};
    case 'location':
      return { payload: input.payload };
    case 'media':
      return {
        media: await attachMedia(context, {
          key: input.id,
          ownerId: senderId,
          purpose: 'message',
          eventId,
        }),
      };
    case 'poll': {
      const options = input.payload.options.map((option) => ({ ...option, voterIds: [] }));
      return { payload: { ...input.payload, options } };
    }
    case 'checklist': {
      const items = input.payload.items.map(({ isDone, ...item }) =>
        isDone ? { ...item, doneBy: senderId } : item,
      );
      return { payload: { items } };
    }
  }
}
