import { i18n } from '@/shared/i18n';
import { dayjs } from '@/shared/lib/dates';

/** "2027-07" is "July 2027". */
export function formatMonth(month: string): string {
  return dayjs.utc(month).format('MMMM YYYY');
}

export function formatPercent(fraction: number): string {
  const percent = Math.round(fraction * 100);
  return percent === 0
    ? i18n.t('expense:spending.belowOnePercent')
    : i18n.t('expense:spending.percent', { percent });
}
