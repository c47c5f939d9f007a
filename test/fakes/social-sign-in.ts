import { randomUUID } from 'node:crypto';

import axios from 'axios';

/** Each fake device has its own identity, named Alex, at the dev server's local issuer. */
export function createFakeSocialSignInAdapters() {
  const subject = randomUUID();
  return {
    socialSignIn: {
      isSupported: jest.fn(() => true),
      requestIdToken: jest.fn(async ({ provider }, nonce) => {
        const url = `${process.env.TEST_API_URL}/dev/id-tokens/${provider}`;
        const response = await axios.post(url, { sub: subject, name: 'Alex', nonce });
        return response.data;
      }),
    },
  };
}
