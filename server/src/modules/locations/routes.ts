import { defineRoute } from '../../http/define-route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { recordPings } from './ping-service.ts';
import {
  eventLocationsSchema,
  eventTrailsSchema,
  pingBatchSchema,
  sharingInputSchema,
} from './schemas.ts';
import { getEventLocations, setLocationSharing } from './sharing-service.ts';
import { deleteOwnTrail, getEventTrails } from './trail-service.ts';

export const locationRoutes = [
  defineRoute({
    operationId: 'setLocationSharing',
    summary: "Record a change of the caller's sharing switch or tracking mode",
    method: 'put',
    path: '/events/{id}/location-sharing',
    access: 'profile',
    params: idParamsSchema,
    body: sharingInputSchema,
    handle: ({ context, caller, params, body }) =>
      setLocationSharing(context, caller, params.id, body),
  }),
  defineRoute({
    operationId: 'recordPings',
    summary: 'Store the pings that the caller recorded while sharing, and ignore the rest',
    method: 'post',
    path: '/events/{id}/pings',
    access: 'profile',
    params: idParamsSchema,
    body: pingBatchSchema,
    handle: ({ context, caller, params, body }) =>
      recordPings(context, caller.userId, params.id, body.pings),
  }),
  defineRoute({
    operationId: 'getEventLocations',
    summary: 'Get the sharing state and position of each active participant who has shared',
    method: 'get',
    path: '/events/{id}/locations',
    access: 'profile',
    params: idParamsSchema,
    response: eventLocationsSchema,
    handle: ({ context, caller, params }) => getEventLocations(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'getEventTrails',
    summary: "Get the active participants' simplified trails, without outliers",
    method: 'get',
    path: '/events/{id}/trails',
    access: 'profile',
    params: idParamsSchema,
    response: eventTrailsSchema,
    handle: ({ context, caller, params }) => getEventTrails(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'deleteOwnTrail',
    summary: "Delete the caller's pings, including those that are uploaded later",
    method: 'delete',
    path: '/events/{id}/pings',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteOwnTrail(context, caller.userId, params.id),
  }),
];
