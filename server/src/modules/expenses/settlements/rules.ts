import type { ParticipantRow } from '../../../db/tables/events.ts';
import { hasPermission } from '../../access/index.ts';
import type { SettlementStatus } from './schemas.ts';

export type Side = 'sender' | 'recipient';
export type Actor = Pick<ParticipantRow, 'userId' | 'role' | 'status'>;

interface Party {
  userId: string;
  /** False for a guest and for a deleted account. */
  hasAccount: boolean;
}

/** The statuses that each side may set, by current status. `new` is a transfer without a row. */
const TRANSITIONS: Record<SettlementStatus | 'new', Record<Side, SettlementStatus[]>> = {
  new: { sender: ['paid'], recipient: ['confirmed', 'proposed'] },
  proposed: { sender: ['paid'], recipient: ['confirmed'] },
  paid: { sender: [], recipient: ['confirmed', 'disputed'] },
  disputed: { sender: ['paid'], recipient: ['confirmed'] },
  confirmed: { sender: [], recipient: ['disputed'] },
};

/** The sides that `actor` acts for. The organiser also acts for a party without an account. */
export function listActorSides(actor: Actor, parties: Record<Side, Party>): Side[] {
  const isOrganiser = actor.status === 'active' && hasPermission(actor.role, 'managePayments');
  return (['sender', 'recipient'] as const).filter(
    (side) => parties[side].userId === actor.userId || (isOrganiser && !parties[side].hasAccount),
  );
}

export function listAllowedStatuses(
  status: SettlementStatus | 'new',
  sides: Side[],
): SettlementStatus[] {
  return sides.flatMap((side) => TRANSITIONS[status][side]);
}

export function isUnpaid(status: SettlementStatus): boolean {
  return status === 'proposed' || status === 'disputed';
}
