import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import { hashToken } from '../../http/authentication.ts';
import { disconnectSession } from '../../realtime/rooms.ts';
import { findOrCreateUser, type User } from '../users/index.ts';
import { redeemCode } from './codes.ts';
import { deleteSession, deleteUserSessions, insertSession } from './repository.ts';
import {
  socialProviderSchema,
  type CodeSubmission,
  type SignInMethods,
  type SignInResult,
} from './schemas.ts';

export async function createSession(context: ServerContext, user: User): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(context.db, user.id, hashToken(token));
  return { token, user };
}

export function getSignInMethods({ adapters }: ServerContext): SignInMethods {
  const providers = socialProviderSchema.options.flatMap((provider) => {
    const clientIds = adapters.identityProviders?.[provider]?.clientIds;
    return clientIds ? [{ provider, clientIds }] : [];
  });
  return { channels: adapters.smsSender ? ['phone', 'email'] : ['email'], providers };
}

/** The first sign-in with an address creates its account. */
export async function signInWithCode(
  context: ServerContext,
  clientIp: string | undefined,
  submission: CodeSubmission,
): Promise<SignInResult> {
  const address = await redeemCode(context, clientIp, submission);
  return createSession(context, await findOrCreateUser(context, submission.channel, address));
}

export async function revokeSession(context: ServerContext, sessionId: string): Promise<void> {
  await deleteSession(context.db, sessionId);
  disconnectSession(context, sessionId);
}

export async function revokeAllSessions(context: ServerContext, userId: string): Promise<void> {
  for (const { id } of await deleteUserSessions(context.db, userId)) disconnectSession(context, id);
}
