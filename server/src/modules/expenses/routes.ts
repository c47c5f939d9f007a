import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createExpense } from './create-expense.ts';
import { deleteExpense, restoreExpense, updateExpense } from './edit-service.ts';
import {
  expenseInputSchema,
  expensePageSchema,
  expenseQuerySchema,
  expenseSchema,
  expenseUpdateSchema,
} from './schemas.ts';
import { getExpense, listExpenses } from './service.ts';
import { spendingSchema } from './spending/schemas.ts';
import { getSpending } from './spending/service.ts';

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
    query: expenseQuerySchema,
    response: expensePageSchema,
    handle: ({ context, caller, params, query }) =>
      listExpenses(context, caller.userId, params.id, query),
  }),
  defineRoute({
    operationId: 'getSpending',
    summary: "Get an event's spending per category and currency",
    method: 'get',
    path: '/events/{id}/spending',
    access: 'profile',
    params: idParamsSchema,
    response: spendingSchema,
    handle: ({ context, caller, params }) => getSpending(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'getExpense',
    summary: 'Get an expense, also a deleted one',
    method: 'get',
    path: '/expenses/{id}',
    access: 'profile',
    params: idParamsSchema,
    response: expenseSchema,
    handle: ({ context, caller, params }) => getExpense(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'updateExpense',
    summary: 'Replace an expense, as its author, its payer or the organiser',
    method: 'put',
    path: '/expenses/{id}',
    access: 'profile',
    params: idParamsSchema,
    body: expenseUpdateSchema,
    response: expenseSchema,
    handle: ({ context, caller, params, body }) =>
      updateExpense(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'restoreExpense',
    summary: 'Undo the deletion of an expense',
    method: 'post',
    path: '/expenses/{id}/restore',
    access: 'profile',
    params: idParamsSchema,
    response: expenseSchema,
    handle: ({ context, caller, params }) => restoreExpense(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'deleteExpense',
    summary: 'Delete an expense, as its author, its payer or the organiser',
    method: 'delete',
    path: '/expenses/{id}',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteExpense(context, caller.userId, params.id),
  }),
];
