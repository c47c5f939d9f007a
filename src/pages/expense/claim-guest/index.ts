export { ClaimGuestPage } from './ui/ClaimGuestPage';
