import { startRevocationSync } from '@/features/manage-session';
import { ReportSheetHost } from '@/features/moderate-message';
import {
  getGetLinkedMethodsQueryKey,
  getGetMeQueryKey,
  getGetVerificationQueryKey,
  getListBlockedUsersQueryKey,
  invalidateQueries,
  subscribeToSocket,
} from '@/shared/api';
import { combineSubscriptions } from '@/shared/lib/subscriptions';

import type { AppModule } from './app-module';

function invalidateAccountQueries(): Promise<void> {
  return invalidateQueries(
    getGetMeQueryKey(),
    getGetLinkedMethodsQueryKey(),
    getGetVerificationQueryKey(),
    getListBlockedUsersQueryKey(),
  );
}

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
      name: 'SignInAddress',
      path: 'sign-in/address',
      sessionStatus: 'signedOut',
      getComponent: () => require('@/pages/account/sign-in').SignInAddressPage,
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
    {
      name: 'SignInMethods',
      path: 'profile/sign-in-methods',
      getComponent: () => require('@/pages/account/sign-in-methods').SignInMethodsPage,
    },
    {
      name: 'AddAddress',
      getComponent: () => require('@/pages/account/sign-in-methods').AddAddressPage,
    },
    {
      name: 'ConfirmAddress',
      getComponent: () => require('@/pages/account/sign-in-methods').ConfirmAddressPage,
    },
    {
      name: 'NotificationSettings',
      path: 'profile/notifications',
      getComponent: () => require('@/pages/account/notification-settings').NotificationSettingsPage,
    },
    {
      name: 'BlockedPeople',
      path: 'profile/blocked',
      getComponent: () => require('@/pages/account/blocked-people').BlockedPeoplePage,
    },
    {
      name: 'Verification',
      path: 'verification',
      getComponent: () => require('@/pages/account/verification').VerificationPage,
    },
    {
      name: 'DeleteAccount',
      path: 'profile/delete',
      getComponent: () => require('@/pages/account/delete-account').DeleteAccountPage,
    },
    {
      name: 'Licences',
      path: 'profile/licences',
      getComponent: () => require('@/pages/account/licences').LicencesPage,
    },
  ],
  subscribe: () =>
    combineSubscriptions(
      startRevocationSync(),
      subscribeToSocket('account:update', invalidateAccountQueries),
    ),
  Overlay: ReportSheetHost,
};
