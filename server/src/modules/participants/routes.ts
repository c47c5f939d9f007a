import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { changeRole, transferOwnership } from './role-service.ts';
import { participantPageSchema, participantParamsSchema, roleInputSchema } from './schemas.ts';
import { listParticipants, readmitParticipant, removeParticipant } from './service.ts';

export const participantRoutes = [
  defineRoute({
    operationId: 'listParticipants',
    summary: 'List the participants of an event in join order, removed ones included',
    method: 'get',
    path: '/events/{id}/participants',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: participantPageSchema,
    handle: ({ context, caller, params, query }) =>
      listParticipants(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'removeParticipant',
    summary: "Remove a participant who has paid no entry fee, or leave with the caller's userId",
    method: 'delete',
    path: '/events/{id}/participants/{userId}',
    access: 'profile',
    params: participantParamsSchema,
    handle: ({ context, caller, params }) => removeParticipant(context, caller.userId, params),
  }),
  defineRoute({
    operationId: 'readmitParticipant',
    summary: 'Make a removed participant active again',
    method: 'post',
    path: '/events/{id}/participants/{userId}/readmit',
    access: 'profile',
    params: participantParamsSchema,
    handle: ({ context, caller, params }) => readmitParticipant(context, caller.userId, params),
  }),
  defineRoute({
    operationId: 'changeRole',
    summary: 'Promote a participant to co-organiser, or demote one',
    method: 'put',
    path: '/events/{id}/participants/{userId}/role',
    access: 'profile',
    params: participantParamsSchema,
    body: roleInputSchema,
    handle: ({ context, caller, params, body }) => changeRole(context, caller.userId, params, body),
  }),
  defineRoute({
    operationId: 'transferOwnership',
    summary: 'Make a participant the organiser, and the caller a co-organiser',
    method: 'post',
    path: '/events/{id}/participants/{userId}/handover',
    access: 'profile',
    params: participantParamsSchema,
    handle: ({ context, caller, params }) => transferOwnership(context, caller.userId, params),
  }),
];
