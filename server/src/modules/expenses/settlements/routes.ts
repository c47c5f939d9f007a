import { defineRoute } from '../../../http/define-route.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { settlementPlanSchema } from './schemas.ts';
import { getSettlementPlan } from './service.ts';

export const settlementRoutes = [
  defineRoute({
    operationId: 'getSettlementPlan',
    summary: "Get the transfers that clear an event's balances, with the people in them",
    method: 'get',
    path: '/events/{id}/settlement-plan',
    access: 'profile',
    params: idParamsSchema,
    response: settlementPlanSchema,
    handle: ({ context, caller, params }) => getSettlementPlan(context, caller.userId, params.id),
  }),
];
