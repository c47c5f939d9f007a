import { defineRoute } from '../../../http/define-route.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { balanceTotalsSchema, eventBalancesSchema, myEventBalancePageSchema } from './schemas.ts';
import { getBalances, getMyBalanceTotals, listMyBalances } from './service.ts';

export const balanceRoutes = [
  defineRoute({
    operationId: 'getBalances',
    summary: "Get an event's balances per currency, and the transfers that clear them",
    method: 'get',
    path: '/events/{id}/balances',
    access: 'profile',
    params: idParamsSchema,
    response: eventBalancesSchema,
    handle: ({ context, caller, params }) => getBalances(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'listMyBalances',
    summary: "List the caller's balance in each event, open balances first",
    method: 'get',
    path: '/me/balances',
    access: 'profile',
    query: pageQuerySchema,
    response: myEventBalancePageSchema,
    handle: ({ context, caller, query }) => listMyBalances(context, caller.userId, query),
  }),
  defineRoute({
    operationId: 'getMyBalanceTotals',
    summary: 'Get what the caller is owed and owes across all events, per currency',
    method: 'get',
    path: '/me/balance-totals',
    access: 'profile',
    response: balanceTotalsSchema,
    handle: ({ context, caller }) => getMyBalanceTotals(context, caller.userId),
  }),
];
