import { z } from 'zod';

import type { GrantClient } from '../../../adapters/apple-grant-client.ts';
import type { ServerContext } from '../../../context.ts';
import { defineJob, enqueueJob } from '../../../jobs/define-job.ts';
import { socialProviderSchema, type SocialProvider } from '../schemas.ts';
import { deleteIdentities, saveRefreshToken } from './repository.ts';
import type { SocialCredential } from './schemas.ts';

function findGrantClient(
  context: ServerContext,
  provider: SocialProvider,
): GrantClient | undefined {
  return context.adapters.identityProviders?.[provider]?.grantClient;
}

/** Fails the job, so that it is retried once the provider's key is configured again. */
function requireGrantClient(context: ServerContext, provider: SocialProvider): GrantClient {
  const grantClient = findGrantClient(context, provider);
  if (!grantClient) throw new Error(`provider ${provider} has no private key configured`);
  return grantClient;
}

export const revokeGrantJob = defineJob({
  name: 'revoke_provider_grant',
  payload: z.object({ provider: socialProviderSchema, refreshToken: z.string() }),
  run: (context, { provider, refreshToken }) =>
    requireGrantClient(context, provider).revokeToken(refreshToken),
});

export const storeGrantJob = defineJob({
  name: 'store_provider_grant',
  payload: z.object({ provider: socialProviderSchema, authorizationCode: z.string() }),
  async run(context, { provider, authorizationCode }) {
    const grant = await requireGrantClient(context, provider).exchangeCode(authorizationCode);
    if (!grant) {
      context.logger.warn({ provider }, 'the provider refused an authorizationCode');
      return;
    }
    const hasIdentity = await saveRefreshToken(context.db, provider, grant);
    if (!hasIdentity) {
      await enqueueJob(context, revokeGrantJob, { provider, refreshToken: grant.refreshToken });
    }
  },
});

/** A job fetches the refresh token, so that an outage at the provider does not block a sign-in. */
export async function enqueueGrantStorage(
  context: ServerContext,
  { provider, authorizationCode }: SocialCredential,
): Promise<void> {
  if (authorizationCode && findGrantClient(context, provider)) {
    await enqueueJob(context, storeGrantJob, { provider, authorizationCode });
  }
}

/** Deletes the user's identities of `provider`, or all of them, and revokes their grants. */
export async function removeIdentities(
  context: ServerContext,
  userId: string,
  provider?: SocialProvider,
): Promise<void> {
  for (const identity of await deleteIdentities(context.db, userId, provider)) {
    const { refreshToken } = identity;
    if (refreshToken) {
      await enqueueJob(context, revokeGrantJob, { provider: identity.provider, refreshToken });
    }
  }
}
