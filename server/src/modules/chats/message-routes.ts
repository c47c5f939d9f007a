import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { deleteMessage, editMessage } from './edit-message.ts';
import { setChecklistTick, setReaction, setVote } from './message-responses.ts';
import {
  checklistTickSchema,
  itemIdSchema,
  reactionInputSchema,
  voteSchema,
} from './payload-schemas.ts';
import { messageEditSchema, messageSchema } from './schemas.ts';

export const messageRoutes = [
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
  defineRoute({
    operationId: 'setVote',
    summary: "Replace the caller's vote in a poll",
    method: 'put',
    path: '/messages/{id}/vote',
    access: 'profile',
    params: idParamsSchema,
    body: voteSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      setVote(context, caller.userId, params.id, body.optionIds),
  }),
  defineRoute({
    operationId: 'setChecklistTick',
    summary: "Add or remove the caller's tick on a checklist item",
    method: 'put',
    path: '/messages/{id}/items/{itemId}',
    access: 'profile',
    params: idParamsSchema.extend({ itemId: itemIdSchema }),
    body: checklistTickSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      setChecklistTick(context, caller.userId, params.id, { ...body, itemId: params.itemId }),
  }),
  defineRoute({
    operationId: 'setReaction',
    summary: "Set or remove the caller's reaction",
    method: 'put',
    path: '/messages/{id}/reaction',
    access: 'profile',
    params: idParamsSchema,
    body: reactionInputSchema,
    response: messageSchema,
    handle: ({ context, caller, params, body }) =>
      setReaction(context, caller.userId, params.id, body.type),
  }),
];
