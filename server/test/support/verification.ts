import { randomUUID } from 'node:crypto';

import { uploadTestImage } from './media.ts';

/** Uploads an ID document, and returns the body of POST /me/verification. */
export async function buildVerificationInput(user, overrides = {}) {
  const { key } = await uploadTestImage(user, { purpose: 'idDocument' });
  return {
    id: randomUUID(),
    legalName: 'Mira Sharma',
    payoutNote: 'Bank transfer',
    documentKey: key,
    ...overrides,
  };
}

export async function submitTestVerification(user, overrides) {
  const input = await buildVerificationInput(user, overrides);
  await user.api.post('/me/verification').send(input).expect(200);
  return input;
}
