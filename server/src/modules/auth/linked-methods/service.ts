import type { ServerContext } from '../../../context.ts';
import { runTransaction } from '../../../db/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { emitAccountUpdate, getUser, lockUser, setUserAddress } from '../../users/index.ts';
import { redeemCode } from '../codes.ts';
import type { CodeSubmission } from '../schemas.ts';
import { getSignInMethods } from '../service.ts';
import { enqueueGrantStorage, removeIdentities } from '../social/grants.ts';
import { insertIdentity, listLinkedProviders, lockIdentity } from '../social/repository.ts';
import type { SocialCredential } from '../social/schemas.ts';
import { redeemCredential } from '../social/service.ts';
import type { LinkedMethods, SignInMethod } from './schemas.ts';

function hasConfiguredMethod(context: ServerContext, linkedMethods: LinkedMethods): boolean {
  const { channels, providers } = getSignInMethods(context);
  return (
    channels.some((channel) => linkedMethods[channel] !== null) ||
    providers.some(({ provider }) => linkedMethods.providers.includes(provider))
  );
}

export async function getLinkedMethods(
  context: ServerContext,
  userId: string,
): Promise<LinkedMethods> {
  const { email, phone } = await getUser(context, userId);
  return { email, phone, providers: await listLinkedProviders(context.db, userId) };
}

/** The code is checked first, so that only an address's owner learns that it is in use. */
export async function linkAddress(
  context: ServerContext,
  userId: string,
  clientIp: string | undefined,
  submission: CodeSubmission,
): Promise<LinkedMethods> {
  const address = await redeemCode(context, clientIp, submission);
  await setUserAddress(context, userId, submission.channel, address);
  return getLinkedMethods(context, userId);
}

export async function linkProvider(
  context: ServerContext,
  userId: string,
  credential: SocialCredential,
): Promise<LinkedMethods> {
  const { provider } = credential;
  const { subject } = await redeemCredential(context, credential);
  return runTransaction(context, async (context) => {
    const ownerId = await lockIdentity(context.db, provider, subject);
    if (ownerId && ownerId !== userId) {
      throw new ConflictError(
        'identity_in_use',
        `the ${provider} identity belongs to another account`,
      );
    }
    await lockUser(context, userId);
    await insertIdentity(context.db, { provider, subject, userId });
    await enqueueGrantStorage(context, credential);
    emitAccountUpdate(context, userId);
    return getLinkedMethods(context, userId);
  });
}

export function unlinkMethod(
  context: ServerContext,
  userId: string,
  method: SignInMethod,
): Promise<LinkedMethods> {
  return runTransaction(context, async (context) => {
    await lockUser(context, userId);
    if (method === 'email' || method === 'phone') {
      await setUserAddress(context, userId, method, null);
    } else {
      await removeIdentities(context, userId, method);
      emitAccountUpdate(context, userId);
    }

    const linkedMethods = await getLinkedMethods(context, userId);
    if (!hasConfiguredMethod(context, linkedMethods)) {
      throw new ConflictError(
        'last_sign_in_method',
        `${method} is the account's only sign-in method`,
      );
    }
    return linkedMethods;
  });
}
