import { randomUUID } from 'node:crypto';

import { socialIdentities } from '../../../src/db/tables/auth.ts';
import { ANY_PROFILE, ANY_SESSION, ANYONE } from '../access-rows.ts';
import type { Example, ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';

const CODE_ATTEMPT_TABLES = ['sign_in_limits', 'sign_in_codes'];
const SOCIAL_ATTEMPT_TABLES = ['sign_in_limits'];

function createRecipient(): { channel: string; address: string } {
  return { channel: 'email', address: `${randomUUID()}@example.com` };
}

async function prepareCodeSubmission({ server, member }: Fixture): Promise<ExampleInput> {
  const recipient = createRecipient();
  await member.sendRequest('POST', '/auth/request-code', recipient);
  return { body: { ...recipient, code: server.getLastCode(recipient.address) } };
}

async function prepareSocialCredential({ member }: Fixture): Promise<ExampleInput> {
  const { nonce } = await member.sendRequest<{ nonce: string }>('POST', '/auth/nonces');
  const { idToken } = await member.sendRequest<{ idToken: string }>(
    'POST',
    '/dev/id-tokens/google',
    { sub: randomUUID(), nonce },
  );
  return { body: { provider: 'google', idToken, nonce } };
}

export const authExamples: Example[] = [
  { operationId: 'getHealth', access: ANYONE },
  { operationId: 'getSignInMethods', access: ANYONE },
  {
    operationId: 'requestCode',
    access: ANYONE,
    prepareInput: () => ({ body: createRecipient() }),
  },
  {
    operationId: 'verifyCode',
    access: ANYONE,
    attemptTables: CODE_ATTEMPT_TABLES,
    prepareInput: prepareCodeSubmission,
  },
  { operationId: 'createNonce', access: ANYONE },
  {
    operationId: 'signInWithProvider',
    access: ANYONE,
    attemptTables: SOCIAL_ATTEMPT_TABLES,
    needsDevServer: true,
    prepareInput: prepareSocialCredential,
  },
  { operationId: 'revokeSession', access: ANY_SESSION, consumesFixture: true },
  { operationId: 'getLinkedMethods', access: ANY_PROFILE },
  {
    operationId: 'linkAddress',
    access: ANY_PROFILE,
    attemptTables: CODE_ATTEMPT_TABLES,
    prepareInput: prepareCodeSubmission,
  },
  {
    operationId: 'linkProvider',
    access: ANY_PROFILE,
    attemptTables: SOCIAL_ATTEMPT_TABLES,
    needsDevServer: true,
    prepareInput: prepareSocialCredential,
  },
  {
    operationId: 'unlinkMethod',
    access: ANY_PROFILE,
    dependsOnCaller: true,
    async prepareInput({ server }, caller) {
      await server.db
        .insert(socialIdentities)
        .values({ provider: 'apple', subject: randomUUID(), userId: caller.id });
      return { params: { method: 'apple' } };
    },
  },
];
