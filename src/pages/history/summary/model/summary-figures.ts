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

/** Omits the figures that are zero. The number of days fills the grid's last row. */
export function listFigures(
  event: Event,
  { photoCount, spending }: TripSummary,
  longestTrack?: MemberSummary,
): SummaryFigure[] {
  const figures: SummaryFigure[] = [];
  if (longestTrack?.movingTimeS)
    figures.push({ name: 'movingTime', value: formatDuration(longestTrack.movingTimeS) });
  if (longestTrack?.ascentM)
    figures.push({ name: 'ascent', value: formatAscent(longestTrack.ascentM) });
  if (photoCount > 0)
    figures.push({ name: 'photos', value: photoCount.toLocaleString(i18n.language) });
  if (spending.length > 0) {
    const amounts = spending.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
    figures.push({ name: 'spending', value: amounts.join('\n') });
  }
  if (figures.length > 0 && figures.length % 2 === 0) return figures;

  const dayCount = countDaysBetween(event.startAt, event.endAt, event.timezone) + 1;
  return [{ name: 'days', value: String(dayCount) }, ...figures];
}
