import { defineRoute } from '../../../http/define-route.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema, idSchema } from '../../../http/schemas.ts';
import { recurrencePageSchema } from './schemas.ts';
import { listRecurrences, stopRecurrence } from './service.ts';

export const recurrenceRoutes = [
  defineRoute({
    operationId: 'listRecurrences',
    summary: "List an event's repeating expenses",
    method: 'get',
    path: '/events/{id}/recurrences',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: recurrencePageSchema,
    handle: ({ context, caller, params, query }) =>
      listRecurrences(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'stopRecurrence',
    summary: 'Stop a repeating expense, and keep its past occurrences',
    method: 'delete',
    path: '/events/{id}/recurrences/{recurrenceId}',
    access: 'profile',
    params: idParamsSchema.extend({ recurrenceId: idSchema }),
    handle: ({ context, caller, params }) =>
      stopRecurrence(context, caller.userId, params.id, params.recurrenceId),
  }),
];
