export type StaffRoutes = {
  StaffReview: undefined;
  VerificationReview: { requestId: string };
};
