import { defineRoute } from '../../http/define-route.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  contactPageSchema,
  groupChangesSchema,
  groupInputSchema,
  groupPageSchema,
  groupSchema,
} from './schemas.ts';
import {
  createGroup,
  deleteGroup,
  getGroup,
  leaveGroup,
  listContacts,
  listGroups,
  updateGroup,
} from './service.ts';

export const groupRoutes = [
  defineRoute({
    operationId: 'listContacts',
    summary: 'List the people who share an event with the caller, by name',
    method: 'get',
    path: '/me/contacts',
    access: 'profile',
    query: pageQuerySchema,
    response: contactPageSchema,
    handle: ({ context, caller, query }) => listContacts(context, caller.userId, query),
  }),
  defineRoute({
    operationId: 'listGroups',
    summary: 'List the groups that the caller is in, by name',
    method: 'get',
    path: '/groups',
    access: 'profile',
    query: pageQuerySchema,
    response: groupPageSchema,
    handle: ({ context, caller, query }) => listGroups(context, caller.userId, query),
  }),
  defineRoute({
    operationId: 'createGroup',
    summary: 'Create a group of people who share an event with the caller',
    method: 'post',
    path: '/groups',
    access: 'profile',
    body: groupInputSchema,
    response: groupSchema,
    handle: ({ context, caller, body }) => createGroup(context, caller.userId, body),
  }),
  defineRoute({
    operationId: 'getGroup',
    summary: 'Get a group with its members',
    method: 'get',
    path: '/groups/{id}',
    access: 'profile',
    params: idParamsSchema,
    response: groupSchema,
    handle: ({ context, caller, params }) => getGroup(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'updateGroup',
    summary: 'Rename a group, or add and remove members',
    method: 'patch',
    path: '/groups/{id}',
    access: 'profile',
    params: idParamsSchema,
    body: groupChangesSchema,
    response: groupSchema,
    handle: ({ context, caller, params, body }) =>
      updateGroup(context, caller.userId, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteGroup',
    summary: 'Delete a group and its invites',
    method: 'delete',
    path: '/groups/{id}',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => deleteGroup(context, caller.userId, params.id),
  }),
  defineRoute({
    operationId: 'leaveGroup',
    summary: 'Leave a group, which deletes it if the caller is its owner',
    method: 'delete',
    path: '/groups/{id}/membership',
    access: 'profile',
    params: idParamsSchema,
    handle: ({ context, caller, params }) => leaveGroup(context, caller.userId, params.id),
  }),
];
