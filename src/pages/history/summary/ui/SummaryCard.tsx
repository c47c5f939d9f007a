import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import type { Event, TripSummary } from '@/shared/api';
import { formatDateRange } from '@/shared/lib/dates';
import { formatDistance } from '@/shared/lib/measurements';
import { Logo, Text, useIsLargeText } from '@/shared/ui';

import { listFigures, type TrackedMember } from '../model/summary-figures';
import { FigureGrid } from './FigureGrid';
import { MemberSummaryRow } from './MemberSummaryRow';
import { RouteOutline } from './RouteOutline';

interface SummaryCardProps {
  event: Event;
  summary: TripSummary;
  /** Longest track first. */
  members: TrackedMember[];
}

export function SummaryCard({ event, summary, members }: SummaryCardProps): ReactNode {
  const { t } = useTranslation('history');
  const isLargeText = useIsLargeText();
  const [longestTrack] = members;
  const dates = formatDateRange(event.startAt, event.endAt, { timezone: event.timezone });

  return (
    <View className="overflow-hidden rounded-sheet bg-surface">
      <EventCover event={event} className="h-40 items-start p-3">
        <View className="rounded-full bg-card py-1 pl-1.5 pr-2.5">
          <Logo size={18} />
        </View>
      </EventCover>
      <View className="gap-3 bg-hero p-4">
        <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-2'}>
          <View className={isLargeText ? 'gap-2.5' : 'flex-1 gap-2.5'}>
            <View>
              <Text role="heading" variant="section" color="on-hero">
                {event.title}
              </Text>
              <Text variant="label" color="on-hero-muted">
                {[dates, t('summary.people', { count: summary.members.length })].join(' · ')}
              </Text>
            </View>
            {longestTrack && (
              <View accessible>
                <Text variant="caption" color="on-hero-muted">
                  {t('summary.distance')}
                </Text>
                <Text variant="hero" color="on-hero" isTabular>
                  {formatDistance(longestTrack.distanceM)}
                </Text>
              </View>
            )}
          </View>
          {longestTrack && <RouteOutline polylines={summary.polylines} />}
        </View>
        <FigureGrid figures={listFigures(event, summary, longestTrack)} />
      </View>
      {longestTrack && (
        <View className="gap-2.5 p-4">
          {members.map((member) => (
            <MemberSummaryRow key={member.userId} member={member} />
          ))}
        </View>
      )}
    </View>
  );
}
