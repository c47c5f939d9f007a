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
  ],
};
