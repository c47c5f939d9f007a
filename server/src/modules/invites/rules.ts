import type { EventRow } from '../../db/tables/events.ts';
import type { InviteRow } from '../../db/tables/invites.ts';
import { GoneError } from '../../http/errors.ts';
import { getEventStatus } from '../events/index.ts';

/** Throws 410 with the reason as its code, unless the invite can be used now. */
export function validateInvite(invite: InviteRow, event: EventRow): void {
  if (invite.revoked) throw new GoneError('invite_revoked', 'the invite was revoked');

  const eventStatus = getEventStatus(event);
  if (eventStatus === 'cancelled') {
    throw new GoneError('event_cancelled', 'the event of the invite was cancelled');
  }
  if (eventStatus === 'ended') {
    throw new GoneError('invite_expired', `the invite expired at ${event.endAt}`);
  }
}
