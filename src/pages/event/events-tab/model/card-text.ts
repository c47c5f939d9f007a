import type { EventPhase } from '@/entities/event';
import type { EventListItem } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatDate, formatDateRange } from '@/shared/lib/dates';
import { formatDistance } from '@/shared/lib/measurements';

const t = i18n.getFixedT(null, 'event');

function listSubtitleParts(event: EventListItem, phase: EventPhase): string[] {
  const { startAt, endAt, timezone, balances, participantCount: count } = event;
  const dates = formatDateRange(startAt, endAt, { timezone });
  const type = t(`types.${event.type}`);
  const isSettled = balances.length > 0 && balances.every(({ amountMinor }) => amountMinor === 0);

  switch (phase) {
    case 'draft':
      return [dates, type];
    case 'upcoming':
    case 'live':
      return [dates, type, t('going', { count })];
    case 'ongoing':
      return [t('list.until', { date: formatDate(endAt, timezone) }), type, t('people', { count })];
    case 'ended':
      return [dates, isSettled ? t('list.settled') : type];
    case 'cancelled':
      return [dates, t('phases.cancelled')];
  }
}

/** "12–14 Jun · Trek · 6 going" or "3–4 Oct · Settled up". */
export function formatCardSubtitle(event: EventListItem, phase: EventPhase): string {
  return listSubtitleParts(event, phase).join(' · ');
}

/** The hero card shows avatars, so the length of the route replaces the participant count. */
export function formatHeroSubtitle(event: EventListItem, phase: EventPhase): string {
  const [dates, type, participants] = listSubtitleParts(event, phase);
  return [dates, type, event.distanceM ? formatDistance(event.distanceM) : participants].join(
    ' · ',
  );
}
