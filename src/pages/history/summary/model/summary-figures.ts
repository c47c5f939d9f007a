import type { Event, MemberSummary, Participant, TripSummary } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { countDaysBetween } from '@/shared/lib/dates';
import { formatDuration } from '@/shared/lib/measurements';
import { formatMoney } from '@/shared/lib/money';

export interface TrackedMember extends MemberSummary {
  participant: Participant;
}

export interface SummaryFigure {
  name: 'movingTime' | 'ascent' | 'days' | 'photos' | 'spending';
  value: string;
}

export function formatAscent(ascentM: number): string {
  return i18n.t('place:units.metres', { value: ascentM.toLocaleString(i18n.language) });
}

/** The members who covered a distance, longest first. */
export function listTrackedMembers(
  { members }: TripSummary,
  participants: Participant[],
): TrackedMember[] {
  return members.flatMap((member) => {
    const participant = participants.find(({ userId }) => userId === member.userId);
    return participant && member.distanceM > 0 ? { ...member, participant } : [];
  });
}

/** The number of days takes the place of an unknown ascent. */
export function listFigures(
  event: Event,
  { photoCount, spending }: TripSummary,
  longestTrack?: MemberSummary,
): SummaryFigure[] {
  const ascentM = longestTrack?.ascentM ?? null;
  const dayCount = countDaysBetween(event.startAt, event.endAt, event.timezone) + 1;
  const totals = spending.length > 0 ? spending : [{ amountMinor: 0, currency: event.currency }];
  const figures: SummaryFigure[] = [
    ascentM === null
      ? { name: 'days', value: String(dayCount) }
      : { name: 'ascent', value: formatAscent(ascentM) },
    { name: 'photos', value: photoCount.toLocaleString(i18n.language) },
    {
      name: 'spending',
      value: totals
        .map(({ amountMinor, currency }) => formatMoney(amountMinor, currency))
        .join('\n'),
    },
  ];
  return longestTrack
    ? [{ name: 'movingTime', value: formatDuration(longestTrack.movingTimeS) }, ...figures]
    : figures;
}
