import type { ServerModule } from '../../server-module.ts';
import { mediaMessageRoutes } from './media-messages/routes.ts';
import { messageRoutes } from './message-routes.ts';
import { chatRoutes } from './routes.ts';
import {
  chatUpdateSocketEvent,
  messageUpdateSocketEvent,
  newMessageSocketEvent,
  pollVoteSocketEvent,
} from './socket-events.ts';

export { createEventChat } from './chat-service.ts';
export { eraseMessage } from './edit-message.ts';
export { postSystemMessage, postSystemMessages } from './post-message.ts';
export { unpinMessage } from './revise-message.ts';
export type { SystemPayload } from './system-payload.ts';

export const chatsModule: ServerModule = {
  routes: [...chatRoutes, ...messageRoutes, ...mediaMessageRoutes],
  socketEvents: [
    newMessageSocketEvent,
    messageUpdateSocketEvent,
    pollVoteSocketEvent,
    chatUpdateSocketEvent,
  ],
};
