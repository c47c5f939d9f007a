import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { expenseInputSchema, expensePageSchema, expenseSchema } from './schemas.ts';
import { createExpense, deleteExpense, listExpenses } from './service.ts';

export const expenseRoutes = [
  defineRoute({
    operationId: 'createExpense',
    summary: 'Add an expense whose splits sum to its amount',
    method: 'post',
    path: '/events/{id}/expenses',
    access: 'profile',
    params: idParamsSchema,
    body: expenseInputSchema,
    response: expenseSchema,
    handle: ({ context, caller, params, body }) =>
      createExpense(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'listExpenses',
    summary: "List an event's expenses, latest date first",
    method: 'get',
    path: '/events/{id}/expenses',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: expensePageSchema,
    handle: ({ context, caller, params, query }) =>
      listExpenses(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'deleteExpense',
    summary: 'Delete an expense, as its author, its payer or an organiser',
    method: 'delete',
    path: '/expenses/{id}',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteExpense(context, caller.userId, params.id),
  }),
];
