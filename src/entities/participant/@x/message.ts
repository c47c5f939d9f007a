export { findCachedParticipant } from '../api/participant-queries';
