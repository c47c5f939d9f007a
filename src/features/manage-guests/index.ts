export { shareClaimLink } from './model/share-claim-link';
export { AddGuestSheet } from './ui/AddGuestSheet';
