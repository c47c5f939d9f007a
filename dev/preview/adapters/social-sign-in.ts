import axios from 'axios';

import { getDevice, type ProviderToken, type SocialSignInAdapters } from '@/shared/device';

/** Signs in as Alex through the dev server's local issuer, with no provider screen. */
export const previewSocialSignInAdapters: SocialSignInAdapters = {
  socialSignIn: {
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
