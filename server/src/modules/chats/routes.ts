import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getChat, listChats, markChatRead, setChatMute } from './chat-service.ts';
import { listMessages, listPinnedMessages } from './list-messages.ts';
import { postMessage } from './post-message.ts';
import {
  chatMuteSchema,
  chatPageSchema,
  chatSchema,
  messageInputSchema,
  messageListSchema,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
  readMarkerSchema,
} from './schemas.ts';

export const chatRoutes = [
  defineRoute({
    operationId: 'listChats',
    summary: "List the caller's chats with previews and unread counts, latest activity first",
    method: 'get',
    path: '/chats',
    access: 'profile',
    query: pageQuerySchema,
    response: chatPageSchema,
    handle: ({ context, caller, query }) => listChats(context, caller.userId, query),
  }),
  defineRoute({
    operationId: 'getChat',
    summary: 'Get a chat',
    method: 'get',
    path: '/chats/{id}',
    access: 'profile',
    params: idParamsSchema,
    response: chatSchema,
    handle: ({ context, caller, params }) => getChat(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'markChatRead',
    summary: "Move the caller's read marker forward",
    method: 'put',
    path: '/chats/{id}/read-marker',
    access: 'profile',
    params: idParamsSchema,
    body: readMarkerSchema,
    handle: ({ context, caller, params, body }) =>
      markChatRead(context, caller.userId, params.id, body.sequence),
  }),
  defineRoute({
    operationId: 'setChatMute',
    summary: "Stop or resume the caller's pushes for an event's chats",
    method: 'put',
    path: '/chats/{id}/mute',
    access: 'profile',
    params: idParamsSchema,
    body: chatMuteSchema,
    handle: ({ context, caller, params, body }) =>
      setChatMute(context, caller.userId, params.id, body.isMuted),
  }),
  defineRoute({
    operationId: 'listMessages',
    summary: "List a chat's history, or its changes after a revision",
    method: 'get',
    path: '/chats/{id}/messages',
    access: 'profile',
    params: idParamsSchema,
    query: messageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, caller, params, query }) =>
      listMessages(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'postMessage',
    summary: 'Post a message',
    method: 'post',
    path: '/chats/{id}/messages',
    access: 'profile',
    params: idParamsSchema,
    body: messageInputSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) => postMessage(context, caller, params.id, body),
  }),
  defineRoute({
    operationId: 'listPinnedMessages',
    summary: "List a chat's pinned messages, newest first",
    method: 'get',
    path: '/chats/{id}/pinned-messages',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: messageListSchema,
    handle: ({ context, caller, params, query }) =>
      listPinnedMessages(context, caller.userId, params.id, query),
  }),
];
