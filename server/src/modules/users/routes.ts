import { defineRoute } from '../../http/define-route.ts';
import { profileInputSchema, userSchema } from './schemas.ts';
import { getUser, updateProfile } from './service.ts';

export const userRoutes = [
  defineRoute({
    operationId: 'getMe',
    summary: "Get the caller's account",
    method: 'get',
    path: '/me',
    access: 'session',
    response: userSchema,
    handle: ({ context, caller }) => getUser(context, caller.userId),
  }),
  defineRoute({
    operationId: 'updateMe',
    summary: "Set the caller's display name and, if given, home city",
    method: 'put',
    path: '/me',
    access: 'session',
    body: profileInputSchema,
    response: userSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller.userId, body),
  }),
];
