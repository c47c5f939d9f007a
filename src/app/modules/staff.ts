import type { AppModule } from './app-module';

export const staffModule: AppModule = {
  screens: [
    {
      name: 'StaffReview',
      path: 'staff',
      getComponent: () => require('@/pages/staff/review').StaffReviewPage,
    },
    {
      name: 'VerificationReview',
      path: 'staff/verification/:requestId',
      getComponent: () => require('@/pages/staff/review').VerificationReviewPage,
    },
  ],
};
