export { prefetchParticipants, useParticipants } from './api/participant-queries';
export { listActiveParticipants } from './lib/active-participants';
export { describeFee, getFee, isFeeOutstanding } from './lib/fee';
export { formatParticipantName, getRoleLabel } from './lib/participant-text';
export { FeeBadge } from './ui/FeeBadge';
export { FeeRow } from './ui/FeeRow';
