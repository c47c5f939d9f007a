import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { IdentityProvider } from '../../../adapters/identity-provider.ts';
import { UnauthorizedError, UnavailableError } from '../../../http/errors.ts';
import { normalizeAddress } from '../address.ts';

const CLOCK_TOLERANCE_S = 30;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  name: z.string().optional(),
  email: z.string().optional(),
  // Apple sends either a boolean or a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export interface VerifiedIdentity {
  subject: string;
  name?: string;
  /** Absent unless the provider marks the address as verified. */
  email?: string;
}

function createInvalidTokenError(reason: string): UnauthorizedError {
  return new UnauthorizedError('invalid_id_token', `idToken is refused: ${reason}`);
}

async function verifyPayload(
  { issuers, clientIds, getKey }: IdentityProvider,
  idToken: string,
): Promise<JWTPayload> {
  const resolveKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw new UnavailableError('provider_unavailable', "the provider's keys could not be loaded");
    }
  };

  try {
    const { payload } = await jwtVerify(idToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: Object.values(clientIds),
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_S,
    });
    return payload;
  } catch (error) {
    throw error instanceof errors.JOSEError ? createInvalidTokenError(error.message) : error;
  }
}

/** Checks the token's signature, issuer, audience, expiry and nonce. */
export async function verifyIdToken(
  provider: IdentityProvider,
  idToken: string,
  expectedNonce: string,
): Promise<VerifiedIdentity> {
  const { data: claims } = claimsSchema.safeParse(await verifyPayload(provider, idToken));
  if (!claims) throw createInvalidTokenError('a claim is missing or malformed');
  if (claims.nonce !== expectedNonce)
    throw createInvalidTokenError('unexpected "nonce" claim value');

  const { sub, name, email, email_verified: isVerified } = claims;
  return {
    subject: sub,
    name,
    email: email && isVerified ? normalizeAddress('email', email) : undefined,
  };
}
