import { randomBytes } from 'node:crypto';

import dayjs from 'dayjs';

import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { hashToken } from '../../../http/authentication.ts';
import { UnauthorizedError, ValidationError } from '../../../http/errors.ts';
import { createUser, findOrCreateUser, getUser, type User } from '../../users/index.ts';
import { createIpLimit } from '../limits.ts';
import type { SignInResult, SocialProvider } from '../schemas.ts';
import { createSession } from '../service.ts';
import { enqueueGrantStorage } from './grants.ts';
import { verifyIdToken, type VerifiedIdentity } from './id-token.ts';
import { deleteNonce, insertIdentity, insertNonce, lockIdentity } from './repository.ts';
import type { SocialCredential } from './schemas.ts';

const NONCE_LIFETIME_MINUTES = 30;

export async function createNonce(
  context: ServerContext,
  clientIp: string | undefined,
): Promise<{ nonce: string }> {
  await createIpLimit(context, clientIp).consume();
  const nonce = randomBytes(32).toString('base64url');
  const expiresAt = dayjs().add(NONCE_LIFETIME_MINUTES, 'minute').toISOString();
  await insertNonce(context.db, hashToken(nonce), expiresAt);
  return { nonce };
}

/** Consumes the nonce, so that an ID token works once. */
export async function redeemCredential(
  context: ServerContext,
  { provider, idToken, nonce }: SocialCredential,
): Promise<VerifiedIdentity> {
  const identityProvider = context.adapters.identityProviders?.[provider];
  if (!identityProvider) {
    throw new ValidationError(
      'sign_in_method_unavailable',
      `provider ${provider} is not configured`,
    );
  }
  const identity = await verifyIdToken(identityProvider, idToken, nonce);
  if (!(await deleteNonce(context.db, hashToken(nonce)))) {
    throw new UnauthorizedError('invalid_id_token', 'nonce is unknown, expired or used');
  }
  return identity;
}

async function resolveUser(
  context: ServerContext,
  provider: SocialProvider,
  { subject, email }: VerifiedIdentity,
): Promise<User> {
  const linkedUserId = await lockIdentity(context.db, provider, subject);
  if (linkedUserId) return getUser(context, linkedUserId);

  const user = email ? await findOrCreateUser(context, 'email', email) : await createUser(context);
  await insertIdentity(context.db, { provider, subject, userId: user.id });
  return user;
}

export async function signInWithProvider(
  context: ServerContext,
  credential: SocialCredential,
): Promise<SignInResult> {
  const identity = await redeemCredential(context, credential);
  return runTransaction(context, async (context) => {
    const user = await resolveUser(context, credential.provider, identity);
    await enqueueGrantStorage(context, credential);
    return { ...(await createSession(context, user)), suggestedName: identity.name };
  });
}
