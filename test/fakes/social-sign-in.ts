import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { createElement } from 'react';
import { Pressable } from 'react-native';

/** Each fake device has its own identity, named Alex, at the dev server's local issuer. */
export function createFakeSocialSignInAdapters() {
  const subject = randomUUID();
  return {
    socialSignIn: {
      AppleButton: ({ onPress }) =>
        createElement(Pressable, { role: 'button', 'aria-label': 'Continue with Apple', onPress }),
      isSupported: jest.fn(() => true),
      requestIdToken: jest.fn(async ({ provider }, nonce) => {
        const url = `${process.env.TEST_API_URL}/dev/id-tokens/${provider}`;
        const response = await axios.post(url, { sub: subject, name: 'Alex', nonce });
        return response.data;
      }),
    },
  };
}
