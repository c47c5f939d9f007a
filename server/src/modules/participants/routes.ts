import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { participantPageSchema, participantParamsSchema } from './schemas.ts';
import { listParticipants, removeParticipant } from './service.ts';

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
    summary: 'Remove a participant who has paid no entry fee',
    method: 'delete',
    path: '/events/{id}/participants/{userId}',
    access: 'profile',
    params: participantParamsSchema,
    handle: ({ context, caller, params }) =>
      removeParticipant(context, caller.userId, params.id, params.userId),
  }),
];
