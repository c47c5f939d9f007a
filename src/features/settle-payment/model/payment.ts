import { describeMember } from '@/entities/expense';
import type { PlannedTransfer, Settlement } from '@/shared/api';
import { i18n } from '@/shared/i18n';

/** A settlement, or a transfer of the plan, which has no `id` or `status` yet. */
export type Payment = PlannedTransfer & Partial<Settlement> & { eventId: string };

/** The key of a transfer includes its amount, so that each part payment gets a new settlement id. */
export function getPaymentKey({ id, fromId, toId, currency, amountMinor }: Payment): string {
  return id ?? [fromId, toId, currency, amountMinor].join();
}

/** "You pay Mira", or "Leo paid you" once it is marked paid. */
export function describePayment(payment: Payment): string {
  const sender = describeMember(payment.sender);
  const recipient = describeMember(payment.recipient);
  const names = { from: sender.name, to: recipient.name };
  const isPaid = payment.status === 'paid' || payment.status === 'confirmed';

  if (sender.isCurrentUser)
    return i18n.t(`expense:settleUp.${isPaid ? 'youPaid' : 'youPay'}`, names);
  if (recipient.isCurrentUser)
    return i18n.t(`expense:settleUp.${isPaid ? 'paidYou' : 'paysYou'}`, names);
  return i18n.t(`expense:settleUp.${isPaid ? 'paid' : 'pays'}`, names);
}
