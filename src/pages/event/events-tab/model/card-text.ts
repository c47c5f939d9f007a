import type { EventListItem } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatDateRange } from '@/shared/lib/dates';

function formatDates({ startAt, endAt, timezone }: EventListItem): string {
  return formatDateRange(startAt, endAt, { timezone });
}

function describeOutcome({ status, balances, type }: EventListItem): string {
  if (status === 'cancelled') return i18n.t('event:phases.cancelled');
  const isSettled = balances.length > 0 && balances.every(({ amountMinor }) => amountMinor === 0);
  return isSettled ? i18n.t('event:list.settled') : i18n.t(`event:types.${type}`);
}

/** "12–14 Jun · Trek · 6 going" */
export function formatCardSubtitle(event: EventListItem): string {
  const parts = [formatDates(event), i18n.t(`event:types.${event.type}`)];
  if (event.status !== 'draft')
    parts.push(i18n.t('event:going', { count: event.participantCount }));
  return parts.join(' · ');
}

/** "3–4 Oct · Settled up" */
export function formatPastCardSubtitle(event: EventListItem): string {
  return `${formatDates(event)} · ${describeOutcome(event)}`;
}
