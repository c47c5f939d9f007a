import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { exportExpenses } from './export-service.ts';
import { importExpenses, previewImport } from './import-service.ts';
import { importPreviewSchema, importQuerySchema, importResultSchema } from './schemas.ts';

const CSV_BODY = { contentType: 'text/csv', bufferLimitBytes: 10 * 1024 * 1024 };
const EMPTY_BODY = Buffer.alloc(0);

export const expenseFileRoutes = [
  defineRoute({
    operationId: 'previewExpenseImport',
    summary: 'Read a Splitwise CSV export and return its balances, without storing anything',
    method: 'post',
    path: '/events/{id}/expense-imports/preview',
    access: 'profile',
    params: idParamsSchema,
    rawBody: CSV_BODY,
    response: importPreviewSchema,
    handle: ({ context, caller, params, request }) =>
      previewImport(context, caller.userId, params.id, request.body ?? EMPTY_BODY),
  }),
  defineRoute({
    operationId: 'importExpenses',
    summary: 'Import a Splitwise CSV export completely or not at all, as the organiser',
    method: 'post',
    path: '/events/{id}/expense-imports',
    access: 'profile',
    params: idParamsSchema,
    query: importQuerySchema,
    rawBody: CSV_BODY,
    response: importResultSchema,
    handle: ({ context, caller, params, query, request }) =>
      importExpenses(context, caller.userId, params.id, request.body ?? EMPTY_BODY, query),
  }),
  defineRoute({
    operationId: 'exportExpenses',
    summary: "Download an event's expenses and confirmed settlements as CSV",
    method: 'get',
    path: '/events/{id}/expense-export',
    access: 'profile',
    params: idParamsSchema,
    rawResponse: { contentType: 'text/csv' },
    async handle({ context, caller, params, response }) {
      const csv = await exportExpenses(context, caller.userId, params.id);
      response.attachment('expenses.csv').send(csv);
    },
  }),
];
