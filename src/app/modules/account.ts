import { startRevocationSync } from '@/features/manage-session';

import type { AppModule } from './app-module';

export const accountModule: AppModule = {
  tab: {
    name: 'ProfileTab',
    path: 'profile',
    getComponent: () => require('@/pages/account/profile-tab').ProfileTabPage,
  },
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      sessionStatus: 'signedOut',
      getComponent: () => require('@/pages/account/sign-in').SignInPage,
    },
    {
      name: 'VerifyCode',
      path: 'sign-in/code',
      sessionStatus: 'signedOut',
      getComponent: () => require('@/pages/account/verify-code').VerifyCodePage,
    },
    {
      name: 'ProfileSetup',
      path: 'profile/setup',
      sessionStatus: 'profileIncomplete',
      getComponent: () => require('@/pages/account/profile-form').ProfileSetupPage,
    },
    {
      name: 'EditProfile',
      path: 'profile/edit',
      options: { animation: 'slide_from_bottom' },
      getComponent: () => require('@/pages/account/profile-form').EditProfilePage,
    },
  ],
  subscribe: startRevocationSync,
};
