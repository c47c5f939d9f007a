import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { participantSchema } from '../participants/index.ts';
import { listReceivedInvites } from './group-invites.ts';
import { acceptInvite, previewInvite } from './join-service.ts';
import {
  inviteInputSchema,
  invitePageSchema,
  inviteParamsSchema,
  invitePreviewSchema,
  inviteSchema,
  receivedInvitePageSchema,
  tokenParamsSchema,
} from './schemas.ts';
import { createInvite, listInvites, revokeInvite } from './service.ts';

export const inviteRoutes = [
  defineRoute({
    operationId: 'createInvite',
    summary: 'Create an invite for anyone or for one group. It expires when the event ends.',
    method: 'post',
    path: '/events/{id}/invites',
    access: 'profile',
    params: idParamsSchema,
    body: inviteInputSchema,
    response: inviteSchema,
    handle: ({ context, caller, params, body }) => createInvite(context, caller, params.id, body),
  }),
  defineRoute({
    operationId: 'listInvites',
    summary: 'List the invites of an event that are not revoked, the newest first',
    method: 'get',
    path: '/events/{id}/invites',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: invitePageSchema,
    handle: ({ context, caller, params, query }) =>
      listInvites(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'revokeInvite',
    summary: 'Revoke an invite',
    method: 'delete',
    path: '/events/{id}/invites/{inviteId}',
    access: 'profile',
    params: inviteParamsSchema,
    handle: ({ context, caller, params }) =>
      revokeInvite(context, caller.userId, params.id, params.inviteId),
  }),
  defineRoute({
    operationId: 'previewInvite',
    summary: 'Show the event of an invite, or answer 410 with the reason why it is not valid',
    method: 'get',
    path: '/invites/{token}',
    access: 'public',
    params: tokenParamsSchema,
    response: invitePreviewSchema,
    handle: ({ context, params }) => previewInvite(context, params.token),
  }),
  defineRoute({
    operationId: 'acceptInvite',
    summary: 'Join the event of an invite',
    method: 'post',
    path: '/invites/{token}/accept',
    access: 'profile',
    params: tokenParamsSchema,
    response: participantSchema,
    handle: ({ context, caller, params }) => acceptInvite(context, caller.userId, params.token),
  }),
  defineRoute({
    operationId: 'listReceivedInvites',
    summary: "List the valid invites to the caller's groups, for events that they have not joined",
    method: 'get',
    path: '/me/invites',
    access: 'profile',
    query: pageQuerySchema,
    response: receivedInvitePageSchema,
    handle: ({ context, caller, query }) => listReceivedInvites(context, caller.userId, query),
  }),
];
