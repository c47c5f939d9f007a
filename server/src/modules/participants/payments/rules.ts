import type { EventRow, ParticipantRow } from '../../../db/tables/events.ts';
import { ConflictError, ValidationError } from '../../../http/errors.ts';
import type { Payment } from '../schemas.ts';
import type { RefundInput } from './schemas.ts';

export function buildPayment(amountPaidMinor: number): Payment {
  return {
    paymentStatus: amountPaidMinor > 0 ? 'paid' : 'none',
    amountPaidMinor,
    refundAmountMinor: 0,
  };
}

/** For someone who returns: what was not refunded counts as paid, and a pending refund lapses. */
export function buildCarriedOverPayment(payment: Payment): Payment {
  const refundedMinor = payment.paymentStatus === 'refunded' ? payment.refundAmountMinor : 0;
  return buildPayment(payment.amountPaidMinor - refundedMinor);
}

export function requirePaymentStatus(
  { paymentStatus }: ParticipantRow,
  expectedStatuses: Payment['paymentStatus'][],
): void {
  if (!expectedStatuses.includes(paymentStatus)) {
    throw new ConflictError(
      'payment_status_conflict',
      `paymentStatus is ${paymentStatus}, expected ${expectedStatuses.join(' or ')}`,
    );
  }
}

export function validatePayment(event: EventRow, participant: ParticipantRow): void {
  if (!event.isPaid) throw new ConflictError('event_not_paid', 'a free event has no entry fees');
  requirePaymentStatus(participant, ['none', 'paid']);
}

export function validateRefund(
  participant: ParticipantRow,
  { amountMinor, status }: RefundInput,
): void {
  requirePaymentStatus(
    participant,
    status === 'refunded' ? ['refundPending'] : ['paid', 'refundPending'],
  );
  if (amountMinor > participant.amountPaidMinor) {
    throw new ValidationError(
      'refund_exceeds_payment',
      `amountMinor ${amountMinor} exceeds amountPaidMinor ${participant.amountPaidMinor}`,
    );
  }
}
