import axios from 'axios';
import { createElement } from 'react';

import { getDevice, type ProviderToken, type SocialSignInAdapters } from '@/shared/device';
import { ProviderButton } from '@/shared/ui';

/** Signs in as Alex through the dev server's local issuer, with no provider screen. */
export const previewSocialSignInAdapters: SocialSignInAdapters = {
  socialSignIn: {
    AppleButton: ({ onPress }) => createElement(ProviderButton, { provider: 'apple', onPress }),
    isSupported: ({ clientIds }) => 'dev' in clientIds,
    async requestIdToken({ provider }, nonce) {
      const claims = {
        sub: 'alex',
        name: 'Alex',
        email: 'alex@wayfolk.test',
        email_verified: true,
        nonce,
      };
      const response = await axios.post<ProviderToken>(
        `${getDevice().apiUrl}/dev/id-tokens/${provider}`,
        claims,
      );
      return response.data;
    },
  },
};
