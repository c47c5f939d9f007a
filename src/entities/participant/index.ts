export { prefetchParticipants, useParticipants } from './api/participant-queries';
export { listActiveParticipants } from './lib/active-participants';
export { ParticipantAvatar } from './ui/ParticipantAvatar';
export { ParticipantRow } from './ui/ParticipantRow';
