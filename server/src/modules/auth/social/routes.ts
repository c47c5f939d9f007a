import { defineRoute } from '../../../http/define-route.ts';
import { signInResultSchema } from '../schemas.ts';
import { nonceSchema, socialCredentialSchema } from './schemas.ts';
import { createNonce, signInWithProvider } from './service.ts';

export const socialRoutes = [
  defineRoute({
    operationId: 'createNonce',
    summary: 'Create a single-use nonce for a social sign-in',
    method: 'post',
    path: '/auth/nonces',
    access: 'public',
    response: nonceSchema,
    handle: ({ context, request }) => createNonce(context, request.ip),
  }),
  defineRoute({
    operationId: 'signInWithProvider',
    summary: "Exchange a provider's ID token for a session token",
    method: 'post',
    path: '/auth/social',
    access: 'public',
    body: socialCredentialSchema,
    response: signInResultSchema,
    handle: ({ context, body }) => signInWithProvider(context, body),
  }),
];
