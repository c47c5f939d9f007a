import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { planSchema } from './schemas.ts';
import { getPlan } from './service.ts';

export const planRoutes = [
  defineRoute({
    operationId: 'getPlan',
    summary: "Get an event's days and agenda, which are empty if it has no plan",
    method: 'get',
    path: '/events/{id}/plan',
    access: 'profile',
    params: idParamsSchema,
    response: planSchema,
    handle: ({ context, caller, params }) => getPlan(context, caller.userId, params.id),
  }),
];
