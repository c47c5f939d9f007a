import { defineRoute } from '../../../http/define-route.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { getSettlementPlan, listSettlements } from './list-service.ts';
import {
  settlementInputSchema,
  settlementPageSchema,
  settlementPlanSchema,
  settlementSchema,
  settlementUpdateSchema,
} from './schemas.ts';
import { createSettlement, updateSettlement, withdrawSettlement } from './service.ts';

export const settlementRoutes = [
  defineRoute({
    operationId: 'getSettlementPlan',
    summary: "Get the transfers that clear an event's balances and have no settlement yet",
    method: 'get',
    path: '/events/{id}/settlement-plan',
    access: 'profile',
    params: idParamsSchema,
    response: settlementPlanSchema,
    handle: ({ context, caller, params }) => getSettlementPlan(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'listSettlements',
    summary: "List an event's settlements, open ones first",
    method: 'get',
    path: '/events/{id}/settlements',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: settlementPageSchema,
    handle: ({ context, caller, params, query }) =>
      listSettlements(context, caller.userId, { eventId: params.id }, query),
  }),
  defineRoute({
    operationId: 'listWaitingSettlements',
    summary: 'List the settlements of all events that wait for the caller to pay or confirm',
    method: 'get',
    path: '/me/settlements',
    access: 'profile',
    query: pageQuerySchema,
    response: settlementPageSchema,
    handle: ({ context, caller, query }) =>
      listSettlements(context, caller.userId, 'waiting', query),
  }),
  defineRoute({
    operationId: 'createSettlement',
    summary: 'Record a payment as its sender, or request or confirm one as its recipient',
    method: 'post',
    path: '/events/{id}/settlements',
    access: 'profile',
    params: idParamsSchema,
    body: settlementInputSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      createSettlement(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'updateSettlement',
    summary: 'Mark a settlement paid, confirmed or disputed',
    method: 'patch',
    path: '/settlements/{id}',
    access: 'profile',
    params: idParamsSchema,
    body: settlementUpdateSchema,
    response: settlementSchema,
    handle: ({ context, caller, params, body }) =>
      updateSettlement(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'withdrawSettlement',
    summary: 'Withdraw a proposed or disputed settlement, as either party',
    method: 'delete',
    path: '/settlements/{id}',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => withdrawSettlement(context, caller.userId, params.id),
  }),
];
