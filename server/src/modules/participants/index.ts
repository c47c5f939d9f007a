import type { ServerModule } from '../../server-module.ts';
import { participantRoutes } from './routes.ts';

export { runWithEventLock } from './event-lock.ts';
export { addParticipant, applyJoiningRole } from './membership.ts';
export { countActiveParticipants } from './repository.ts';
export { getJoiningRole, getParticipantLimit, MAX_PARTICIPANT_COUNT } from './rules.ts';
export {
  participantPreviewSchema,
  participantSchema,
  roleSchema,
  type Participant,
} from './schemas.ts';
export { getOwnParticipant } from './service.ts';

export const participantsModule: ServerModule = { routes: participantRoutes };
