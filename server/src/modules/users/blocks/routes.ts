import { defineRoute } from '../../../http/define-route.ts';
import { blockedUserPageSchema, blockParamsSchema } from './schemas.ts';
import { blockUser, listBlockedUsers, unblockUser } from './service.ts';

export const blockRoutes = [
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'List the people whom the caller has blocked',
    method: 'get',
    path: '/me/blocks',
    access: 'profile',
    response: blockedUserPageSchema,
    handle: ({ context, caller }) => listBlockedUsers(context, caller.userId),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: 'Block someone who shares an event with the caller',
    method: 'put',
    path: '/me/blocks/{userId}',
    access: 'profile',
    params: blockParamsSchema,
    handle: ({ context, caller, params }) => blockUser(context, caller.userId, params.userId),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Unblock someone',
    method: 'delete',
    path: '/me/blocks/{userId}',
    access: 'profile',
    params: blockParamsSchema,
    handle: ({ context, caller, params }) => unblockUser(context, caller.userId, params.userId),
  }),
];
