import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const REQUEST_TIMEOUT_MS = 10_000;

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

/** A user's authorisation of the app at a provider. */
export interface Grant {
  subject: string;
  refreshToken: string;
}

export interface GrantClient {
  /** Resolves to undefined if the code is expired, used or invalid. */
  exchangeCode(authorizationCode: string): Promise<Grant | undefined>;
  /** Also succeeds for a token that is already revoked. */
  revokeToken(refreshToken: string): Promise<void>;
}

interface AppleClientOptions {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

class AppleResponseError extends Error {
  readonly code: string | undefined;

  constructor(path: string, status: number, code: string | undefined) {
    super(`Apple's ${path} returned status ${status} with error code ${code ?? 'none'}`);
    this.code = code;
  }
}

function createClientSecret({
  clientId,
  teamId,
  keyId,
  privateKey,
}: AppleClientOptions): Promise<string> {
  return (
    new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      // The margin covers a server clock that is ahead of Apple's.
      .setIssuedAt('-1 minute')
      .setExpirationTime('5 minutes')
      .sign(privateKey)
  );
}

/** Resolves to the JSON body, which a revocation and a proxy's error page do not have. */
async function postForm(
  options: AppleClientOptions,
  path: string,
  fields: Record<string, string>,
): Promise<unknown> {
  const response = await fetch(new URL(path, options.baseUrl), {
    method: 'POST',
    body: new URLSearchParams({
      client_id: options.clientId,
      client_secret: await createClientSecret(options),
      ...fields,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  const body: unknown = await response.json().catch(() => undefined);
  if (response.ok) return body;
  throw new AppleResponseError(
    path,
    response.status,
    errorResponseSchema.safeParse(body).data?.error,
  );
}

/** A client of the Sign in with Apple REST API. */
export function createAppleGrantClient(options: AppleClientOptions): GrantClient {
  return {
    async exchangeCode(code) {
      try {
        const tokens = tokenResponseSchema.parse(
          await postForm(options, '/auth/token', { grant_type: 'authorization_code', code }),
        );
        // The token comes directly from Apple over TLS, so its signature needs no check.
        const subject = z.string().parse(decodeJwt(tokens.id_token).sub);
        return { subject, refreshToken: tokens.refresh_token };
      } catch (error) {
        if (error instanceof AppleResponseError && error.code === 'invalid_grant') return undefined;
        throw error;
      }
    },
    async revokeToken(token) {
      await postForm(options, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
