import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  pingPageQuerySchema,
  recordedPingPageSchema,
  tripReplaySchema,
  tripSummarySchema,
} from './schemas.ts';
import { getTripReplay, getTripSummary, listPings } from './service.ts';

export const tripHistoryRoutes = [
  defineRoute({
    operationId: 'getTripSummary',
    summary: "Get each member's distance, moving time and ascent, and the event's totals",
    method: 'get',
    path: '/events/{id}/summary',
    access: 'profile',
    params: idParamsSchema,
    response: tripSummarySchema,
    handle: ({ context, caller, params }) => getTripSummary(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'getTripReplay',
    summary: "Get the active participants' tracks, sampled at the same instants",
    method: 'get',
    path: '/events/{id}/replay',
    access: 'profile',
    params: idParamsSchema,
    response: tripReplaySchema,
    handle: ({ context, caller, params }) => getTripReplay(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'listPings',
    summary: "List the active participants' pings by user and time, outliers included",
    method: 'get',
    path: '/events/{id}/pings',
    access: 'profile',
    params: idParamsSchema,
    query: pingPageQuerySchema,
    response: recordedPingPageSchema,
    handle: ({ context, caller, params, query }) =>
      listPings(context, caller.userId, params.id, query),
  }),
];
