export { StaffReviewPage } from './ui/StaffReviewPage';
export { VerificationReviewPage } from './ui/VerificationReviewPage';
