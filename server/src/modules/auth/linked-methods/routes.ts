import { defineRoute } from '../../../http/define-route.ts';
import { codeSubmissionSchema } from '../schemas.ts';
import { socialCredentialSchema } from '../social/schemas.ts';
import { linkedMethodsSchema, methodParamsSchema } from './schemas.ts';
import { getLinkedMethods, linkAddress, linkProvider, unlinkMethod } from './service.ts';

export const linkedMethodRoutes = [
  defineRoute({
    operationId: 'getLinkedMethods',
    summary: "List the sign-in methods of the caller's account",
    method: 'get',
    path: '/me/sign-in-methods',
    access: 'profile',
    response: linkedMethodsSchema,
    handle: ({ context, caller }) => getLinkedMethods(context, caller.userId),
  }),
  defineRoute({
    operationId: 'linkAddress',
    summary: "Add or replace the caller's email address or phone number, with a one-time code",
    method: 'post',
    path: '/me/sign-in-methods/address',
    access: 'profile',
    body: codeSubmissionSchema,
    response: linkedMethodsSchema,
    handle: ({ context, caller, request, body }) =>
      linkAddress(context, caller.userId, request.ip, body),
  }),
  defineRoute({
    operationId: 'linkProvider',
    summary: "Add a social identity to the caller's account",
    method: 'post',
    path: '/me/sign-in-methods/social',
    access: 'profile',
    body: socialCredentialSchema,
    response: linkedMethodsSchema,
    handle: ({ context, caller, body }) => linkProvider(context, caller.userId, body),
  }),
  defineRoute({
    operationId: 'unlinkMethod',
    summary: 'Remove a sign-in method, unless it is the last one',
    method: 'delete',
    path: '/me/sign-in-methods/{method}',
    access: 'profile',
    params: methodParamsSchema,
    response: linkedMethodsSchema,
    handle: ({ context, caller, params }) => unlinkMethod(context, caller.userId, params.method),
  }),
];
