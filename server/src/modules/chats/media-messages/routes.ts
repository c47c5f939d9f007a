import { defineRoute, type Route } from '../../../http/define-route.ts';
import { pageQuerySchema } from '../../../http/pagination.ts';
import { idParamsSchema } from '../../../http/schemas.ts';
import { albumPageSchema } from './schemas.ts';
import { cancelUploadAndMessage, listAlbumItems } from './service.ts';

export const mediaMessageRoutes: Route[] = [
  defineRoute({
    operationId: 'cancelUpload',
    summary: 'Abort an upload, delete its object and mark its message as cancelled',
    method: 'delete',
    path: '/media/uploads/{id}',
    access: 'session',
    params: idParamsSchema,
    handle: ({ context, caller, params }) =>
      cancelUploadAndMessage(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'listAlbumItems',
    summary: 'List the photos and videos of a chat and its side chats, newest first',
    method: 'get',
    path: '/chats/{id}/media',
    access: 'profile',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: albumPageSchema,
    handle: ({ context, caller, params, query }) =>
      listAlbumItems(context, caller.userId, params.id, query),
  }),
];
