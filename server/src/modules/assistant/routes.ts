import { defineRoute } from '../../http/define-route.ts';
import { assistantRequestSchema, assistantResponseSchema } from './schemas.ts';
import { draftPlan } from './service.ts';

export const assistantRoutes = [
  defineRoute({
    operationId: 'draftPlan',
    summary: 'Turn a description of an event into follow-up questions or a draft plan',
    method: 'post',
    path: '/assistant/plan',
    access: 'profile',
    body: assistantRequestSchema,
    response: assistantResponseSchema,
    handle: ({ context, caller, body }) => draftPlan(context, caller.userId, body),
  }),
];
