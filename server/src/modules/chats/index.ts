import type { ServerModule } from '../../server-module.ts';
import { chatRoutes } from './routes.ts';
import {
  chatUpdateSocketEvent,
  messageUpdateSocketEvent,
  newMessageSocketEvent,
} from './socket-events.ts';

export { createEventChat } from './chat-service.ts';
export { postSystemMessage } from './post-message.ts';
export type { SystemPayload } from './system-payload.ts';

export const chatsModule: ServerModule = {
  routes: chatRoutes,
  socketEvents: [newMessageSocketEvent, messageUpdateSocketEvent, chatUpdateSocketEvent],
};
