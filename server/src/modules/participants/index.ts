import type { ServerModule } from '../../server-module.ts';
import { paymentRoutes } from './payments/routes.ts';
import { participantRoutes } from './routes.ts';

export { runWithEventLock } from './event-lock.ts';
export {
  addParticipant,
  applyJoiningRole,
  deactivateParticipant,
  reactivateParticipant,
} from './membership.ts';
export { listPaymentStatuses } from './payments/repository.ts';
export { startAllRefunds } from './payments/service.ts';
export { countActiveParticipants } from './repository.ts';
export { replaceOwner, requireVerifiedOwnerIfPaid } from './role-service.ts';
export {
  getJoiningRole,
  getParticipantLimit,
  MAX_PARTICIPANT_COUNT,
  requireNotCancelled,
  requireNotDraft,
} from './rules.ts';
export {
  participantPreviewSchema,
  participantSchema,
  roleSchema,
  type Participant,
} from './schemas.ts';
export { getOwnParticipant } from './service.ts';

export const participantsModule: ServerModule = {
  routes: [...participantRoutes, ...paymentRoutes],
};
