import { defineRoute } from '../../http/define-route.ts';
import { requestCode } from './codes.ts';
import {
  codeRecipientSchema,
  codeSubmissionSchema,
  signInMethodsSchema,
  signInResultSchema,
} from './schemas.ts';
import { getSignInMethods, revokeSession, signInWithCode } from './service.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'getSignInMethods',
    summary: 'List the sign-in methods that the server has configured',
    method: 'get',
    path: '/auth/methods',
    access: 'public',
    response: signInMethodsSchema,
    handle: ({ context }) => getSignInMethods(context),
  }),
  defineRoute({
    operationId: 'requestCode',
    summary: 'Send a one-time code to an email address or a phone number',
    method: 'post',
    path: '/auth/request-code',
    access: 'public',
    body: codeRecipientSchema,
    handle: ({ context, request, body }) => requestCode(context, request.ip, body),
  }),
  defineRoute({
    operationId: 'verifyCode',
    summary: 'Exchange a one-time code for a session token',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: codeSubmissionSchema,
    response: signInResultSchema,
    handle: ({ context, request, body }) => signInWithCode(context, request.ip, body),
  }),
  defineRoute({
    operationId: 'revokeSession',
    summary: "Revoke the caller's session token and disconnect its sockets",
    method: 'post',
    path: '/auth/sign-out',
    access: 'session',
    handle: ({ context, caller }) => revokeSession(context, caller.sessionId),
  }),
];
