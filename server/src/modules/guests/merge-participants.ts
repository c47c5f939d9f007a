import type { ParticipantRow } from '../../db/tables/events.ts';
import { ConflictError, ForbiddenError } from '../../http/errors.ts';

/** Returns the row of a claimant who already takes part, with the guest's entry fee if it has one. */
export function mergeParticipants(claimant: ParticipantRow, guest: ParticipantRow): ParticipantRow {
  if (claimant.status === 'removed') {
    throw new ForbiddenError('participant_removed', 'a removed participant cannot claim a guest');
  }
  if (guest.paymentStatus === 'none' || guest.paymentStatus === 'refunded') return claimant;
  if (guest.paymentStatus === 'paid' && claimant.paymentStatus === 'none') {
    return { ...claimant, paymentStatus: 'paid', amountPaidMinor: guest.amountPaidMinor };
  }
  throw new ConflictError(
    'claim_fee_conflict',
    `paymentStatus ${guest.paymentStatus} of the guest cannot be merged with ${claimant.paymentStatus}`,
  );
}
