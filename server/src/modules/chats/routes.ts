import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getChat, listChats, markChatRead } from './chat-service.ts';
import { listMessages } from './list-messages.ts';
import { postMessage } from './post-message.ts';
import { deleteMessage, editMessage } from './revise-message.ts';
import {
  chatPageSchema,
  chatSchema,
  messageEditSchema,
  messageInputSchema,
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
    operationId: 'editMessage',
    summary: "Replace the text of the caller's message",
    method: 'patch',
    path: '/messages/{id}',
    access: 'profile',
    params: idParamsSchema,
    body: messageEditSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      editMessage(context, caller.userId, params.id, body.body),
  }),
  defineRoute({
    operationId: 'deleteMessage',
    summary: 'Delete a message for everyone, and return its tombstone',
    method: 'delete',
    path: '/messages/{id}',
    access: 'profile',
    params: idParamsSchema,
    response: messageSchema,
    handle: ({ context, caller, params }) => deleteMessage(context, caller.userId, params.id),
  }),
];
