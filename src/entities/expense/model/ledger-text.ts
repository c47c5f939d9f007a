import type { CurrencyBalance, Recurrence } from '@/shared/api';
import type { ColorToken } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';

/** The current user's balance as a sentence, such as "You owe €29.60". */
export function formatBalance({ amountMinor, currency }: CurrencyBalance): string {
  const amount = formatMoney(Math.abs(amountMinor), currency);
  return i18n.t(amountMinor > 0 ? 'expense:balance.owedAmount' : 'expense:balance.owingAmount', {
    amount,
  });
}

export function getBalanceColor(amountMinor: number): ColorToken {
  if (amountMinor === 0) return 'foreground-muted';
  return amountMinor > 0 ? 'primary' : 'warning';
}

/** "Every month · next on 28 Feb" */
export function formatSchedule({ interval, nextDate, stopReason }: Recurrence): string {
  if (stopReason) return i18n.t(`expense:repeat.stopReasons.${stopReason}`);
  return i18n.t('expense:repeat.schedule', {
    interval: i18n.t(`expense:repeat.intervals.${interval}`),
    date: formatDate(nextDate),
  });
}
