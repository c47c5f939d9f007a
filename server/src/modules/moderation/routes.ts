import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { reportInputSchema, reportPageSchema, resolutionSchema } from './schemas.ts';
import { listOpenReports, reportMessage, resolveReport } from './service.ts';

export const moderationRoutes = [
  defineRoute({
    operationId: 'reportMessage',
    summary: 'Report a message to staff',
    method: 'post',
    path: '/messages/{id}/reports',
    access: 'profile',
    params: idParamsSchema,
    body: reportInputSchema,
    handle: ({ context, caller, params, body }) =>
      reportMessage(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'listOpenReports',
    summary: 'List the open reports, oldest first',
    method: 'get',
    path: '/staff/reports',
    access: 'staff',
    query: pageQuerySchema,
    response: reportPageSchema,
    handle: ({ context, query }) => listOpenReports(context, query),
  }),
  defineRoute({
    operationId: 'resolveReport',
    summary: 'Dismiss a report, or remove its message',
    method: 'post',
    path: '/staff/reports/{id}/resolution',
    access: 'staff',
    params: idParamsSchema,
    body: resolutionSchema,
    handle: ({ context, caller, params, body }) =>
      resolveReport(context, caller.userId, params.id, body),
  }),
];
