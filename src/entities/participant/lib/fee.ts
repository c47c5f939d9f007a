import type { Event, Participant, PaymentStatus } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatMoney } from '@/shared/lib/money';

/** A participant's payment fields, with the event's currency and, if it still applies, its price. */
export interface Fee extends Pick<
  Participant,
  'paymentStatus' | 'amountPaidMinor' | 'refundAmountMinor'
> {
  currency: string;
  priceMinor?: number;
}

export type FeeState = PaymentStatus | 'partial';

export function getFeeState({
  paymentStatus = 'none',
  amountPaidMinor = 0,
  priceMinor = 0,
}: Fee): FeeState {
  return paymentStatus === 'paid' && amountPaidMinor < priceMinor ? 'partial' : paymentStatus;
}

export function isFeeOutstanding(fee: Fee | undefined): boolean {
  return fee !== undefined && ['none', 'partial'].includes(getFeeState(fee));
}

/** "€60.00 left to pay" or "€120.00 due back". */
export function describeFee(fee: Fee): string {
  const { amountPaidMinor = 0, refundAmountMinor = 0, priceMinor = 0, currency } = fee;
  return i18n.t(`event:payments.details.${getFeeState(fee)}`, {
    paid: formatMoney(amountPaidMinor, currency),
    price: formatMoney(priceMinor, currency),
    remainder: formatMoney(priceMinor - amountPaidMinor, currency),
    refund: formatMoney(refundAmountMinor, currency),
  });
}

/** Returns undefined if the user may not see the fee, or if nothing is paid and nothing is due. */
export function getFee(event: Event, participant: Participant): Fee | undefined {
  const { paymentStatus, role, status } = participant;
  const isDue =
    event.isPaid && event.status !== 'cancelled' && status === 'active' && role !== 'organiser';
  if (paymentStatus === undefined || (paymentStatus === 'none' && !isDue)) return undefined;
  return { ...participant, currency: event.currency, priceMinor: isDue ? event.priceMinor : 0 };
}
