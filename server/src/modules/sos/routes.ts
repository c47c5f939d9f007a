import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { sosInputSchema, sosPageSchema, sosPositionSchema, sosSchema } from './schemas.ts';
import { listOpenSos, raiseSos, resolveSos, respondToSos, updateSosPosition } from './service.ts';

const SOS_WRITE = {
  access: 'profile',
  rateLimitBucket: 'sos',
  params: idParamsSchema,
  response: sosSchema,
} as const;

export const sosRoutes = [
  defineRoute({
    ...SOS_WRITE,
    operationId: 'raiseSos',
    summary: "Alert the event's active participants, and pin a system message in its chat",
    method: 'post',
    path: '/events/{id}/sos',
    body: sosInputSchema,
    handle: ({ context, caller, params, body }) =>
      raiseSos(context, caller.userId, params.id, body),
  }),
  defineRoute({
    ...SOS_WRITE,
    operationId: 'updateSosPosition',
    summary: "Replace the position of the caller's SOS with a newer one",
    method: 'put',
    path: '/sos/{id}/position',
    body: sosPositionSchema,
    handle: ({ context, caller, params, body }) =>
      updateSosPosition(context, caller.userId, params.id, body),
  }),
  defineRoute({
    ...SOS_WRITE,
    operationId: 'respondToSos',
    summary: 'Tell the sender and the group that the caller is on the way',
    method: 'put',
    path: '/sos/{id}/response',
    handle: ({ context, caller, params }) => respondToSos(context, caller, params.id),
  }),
  defineRoute({
    ...SOS_WRITE,
    operationId: 'resolveSos',
    summary: 'Resolve an SOS, as its sender or an organiser',
    method: 'post',
    path: '/sos/{id}/resolve',
    handle: ({ context, caller, params }) => resolveSos(context, caller, params.id),
  }),
  defineRoute({
    operationId: 'listOpenSos',
    summary: "List the unresolved alerts of all the caller's events, the latest first",
    method: 'get',
    path: '/sos',
    access: 'profile',
    query: pageQuerySchema,
    response: sosPageSchema,
    handle: ({ context, caller, query }) => listOpenSos(context, caller.userId, query),
  }),
];
