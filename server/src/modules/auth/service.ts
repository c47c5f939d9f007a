import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import { hashToken } from '../../http/authentication.ts';
import { disconnectSession } from '../../realtime/rooms.ts';
import { findOrCreateUser, type User } from '../users/index.ts';
import { redeemCode } from './codes.ts';
import { deleteSession, insertSession } from './repository.ts';
import type { CodeSubmission, SignInMethods, SignInResult } from './schemas.ts';

async function createSession(context: ServerContext, user: User): Promise<SignInResult> {
  const token = randomBytes(32).toString('base64url');
  await insertSession(context.db, user.id, hashToken(token));
  return { token, user };
}

export function getSignInMethods({ adapters }: ServerContext): SignInMethods {
  return { channels: adapters.smsSender ? ['phone', 'email'] : ['email'] };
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
