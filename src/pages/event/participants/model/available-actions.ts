import type { Event, Participant } from '@/shared/api';

export type ActionName =
  | 'recordPayment'
  | 'changePayment'
  | 'completeRefund'
  | 'changeRefund'
  | 'withdrawRefund'
  | 'shareClaimLink'
  | 'promote'
  | 'demote'
  | 'transferOwnership'
  | 'readmit'
  | 'refund'
  | 'remove';

/** Decides what the menu of `participant` offers the user. The server enforces the rules. */
export function listAvailableActions(event: Event, participant: Participant): ActionName[] {
  const { role, paymentStatus, isPlaceholder } = participant;
  const canManage = event.permissions.includes('manageParticipants');
  const canManagePayments = event.permissions.includes('managePayments');
  const canChangeRoles = event.permissions.includes('changeRoles');

  const isActive = participant.status === 'active';
  const isCancelled = event.status === 'cancelled';
  const isOrganiser = role === 'organiser';
  const isRefundPending = paymentStatus === 'refundPending';
  const isAssignable = canChangeRoles && isActive && !isOrganiser && !isPlaceholder;
  const canRecordFee =
    canManagePayments && event.isPaid && !isCancelled && isActive && !isOrganiser;

  const availability: Record<ActionName, boolean> = {
    recordPayment: canRecordFee && paymentStatus === 'none',
    changePayment: canRecordFee && paymentStatus === 'paid',
    completeRefund: canManagePayments && isRefundPending,
    changeRefund: canManagePayments && isRefundPending,
    withdrawRefund: canManagePayments && isRefundPending && !isCancelled,
    shareClaimLink: canManage && isActive && isPlaceholder,
    promote: isAssignable && role !== 'coOrganiser',
    demote: isAssignable && role === 'coOrganiser',
    transferOwnership: isAssignable,
    readmit: canManage && !isActive && !participant.hasLeft && !isCancelled,
    refund: canManagePayments && paymentStatus === 'paid',
    remove: canManage && isActive && !isOrganiser && paymentStatus !== 'paid' && !isRefundPending,
  };
  return (Object.keys(availability) as ActionName[]).filter((name) => availability[name]);
}
