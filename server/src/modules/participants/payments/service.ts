import type { ServerContext } from '../../../context.ts';
import type { EventRow } from '../../../db/tables/events.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../../http/pagination.ts';
import { requireOrganiser } from '../../access/index.ts';
import { createPushService } from '../../notifications/index.ts';
import { runWithEventLock } from '../event-lock.ts';
import { changeParticipant, deactivateParticipant, emitParticipantsUpdate } from '../membership.ts';
import { requireTarget, type TargetKey } from '../participant-target.ts';
import { requireNotCancelled } from '../rules.ts';
import { markFeesRefundPending, selectFeeTotals, selectFormerPayments } from './repository.ts';
import { buildPayment, requirePaymentStatus, validatePayment, validateRefund } from './rules.ts';
import {
  formerPaymentCursorSchema,
  type FeeTotals,
  type FormerPayment,
  type PaymentInput,
  type RefundInput,
} from './schemas.ts';

const REFUND_PUSH_BODIES = {
  refundPending: 'The organiser has started your refund.',
  refunded: 'The organiser has marked your refund as sent.',
};

export async function getFeeTotals(
  context: ServerContext,
  callerId: string,
  eventId: string,
): Promise<FeeTotals> {
  const { event } = await requireOrganiser(context, eventId, callerId, 'managePayments');
  return selectFeeTotals(context.db, eventId, event.status === 'cancelled' ? 0 : event.priceMinor);
}

export async function listFormerPayments(
  context: ServerContext,
  callerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<FormerPayment>> {
  const sortKey = decodeCursor(cursor, formerPaymentCursorSchema);
  const rows = await selectFormerPayments(context.db, callerId, limit + 1, sortKey);
  return buildPage(rows, limit, ({ removedAt, eventId }) => ({ removedAt, eventId }));
}

export function recordPayment(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
  { amountPaidMinor }: PaymentInput,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'managePayments');
    requireNotCancelled(event);
    validatePayment(event, target);
    await changeParticipant(context, target, buildPayment(amountPaidMinor));
  });
}

export function recordRefund(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
  refund: RefundInput,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'managePayments');
    const { amountMinor, status } = refund;
    const isReplay = target.paymentStatus === status && target.refundAmountMinor === amountMinor;
    if (isReplay) return;

    validateRefund(target, refund);

    await changeParticipant(context, target, {
      paymentStatus: status,
      refundAmountMinor: amountMinor,
    });
    await createPushService(context).send(
      [target.userId],
      event.title,
      REFUND_PUSH_BODIES[status],
      {
        type: 'refund',
        path: `/events/${event.id}`,
      },
    );
    // An organiser who paid before an ownership transfer stays in the event after their refund.
    if (status === 'refunded' && target.status === 'active' && target.role !== 'organiser') {
      await deactivateParticipant(context, event, target, callerId);
    }
  });
}

export function withdrawRefund(
  context: ServerContext,
  callerId: string,
  key: TargetKey,
): Promise<void> {
  return runWithEventLock(context, key.id, async (context) => {
    const { event, target } = await requireTarget(context, callerId, key, 'managePayments');
    requireNotCancelled(event);
    requirePaymentStatus(target, ['paid', 'refundPending']);
    await changeParticipant(context, target, buildPayment(target.amountPaidMinor));
  });
}

/** Starts a full refund for everyone who has paid. It must run inside `runWithEventLock`. */
export async function startAllRefunds(context: ServerContext, event: EventRow): Promise<void> {
  emitParticipantsUpdate(context, event.id, await markFeesRefundPending(context.db, event.id));
}
