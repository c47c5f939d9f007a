import { defineRoute } from '../../../http/define-route.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { importedRouteResultSchema, importedRouteSchema } from './schemas.ts';
import { deleteImportedRoute, getImportedRoute, setImportedRoute } from './service.ts';

export const importedRouteRoutes = [
  defineRoute({
    operationId: 'getImportedRoute',
    summary: "Get the event's imported route",
    method: 'get',
    path: '/events/{id}/imported-route',
    access: 'profile',
    params: idParamsSchema,
    response: importedRouteResultSchema,
    handle: ({ context, caller, params }) => getImportedRoute(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'setImportedRoute',
    summary: "Simplify a route and store it as the event's imported route",
    method: 'put',
    path: '/events/{id}/imported-route',
    access: 'profile',
    params: idParamsSchema,
    body: importedRouteSchema,
    response: importedRouteResultSchema,
    handle: ({ context, caller, params, body }) =>
      setImportedRoute(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteImportedRoute',
    summary: "Delete the event's imported route",
    method: 'delete',
    path: '/events/{id}/imported-route',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteImportedRoute(context, caller.userId, params.id),
  }),
];
