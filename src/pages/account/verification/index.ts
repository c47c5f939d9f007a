export { VerificationPage } from './ui/VerificationPage';
