export { VerificationDetails } from './ui/VerificationDetails';
