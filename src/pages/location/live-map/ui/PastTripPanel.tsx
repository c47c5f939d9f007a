import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TripHistoryButtons } from '@/features/review-trip';
import type { Event } from '@/shared/api';
import { Avatar, Text } from '@/shared/ui';

import type { MapMember } from '../model/map-members';

interface PastTripPanelProps {
  event: Event;
  /** The members who have a trail. */
  members: MapMember[];
}

/** The sheet's content after the event's end, with the legend of the trails. */
export function PastTripPanel({ event, members }: PastTripPanelProps): ReactNode {
  const { t } = useTranslation('location');

  return (
    <>
      <View>
        <Text role="heading" variant="section">
          {t(event.status === 'cancelled' ? 'map.cancelled' : 'map.ended')}
        </Text>
        <Text variant="label" color="foreground-muted">
          {members.length > 0 ? t('map.trailCount', { count: members.length }) : t('map.noTrails')}
        </Text>
      </View>
      <TripHistoryButtons eventId={event.id} />
      <View className="flex-row flex-wrap gap-2">
        {members.map(({ participant, isOwn }) => (
          <View
            key={participant.userId}
            className="max-w-full flex-row items-center gap-1.5 rounded-full bg-surface py-1 pl-1 pr-3"
          >
            <Avatar {...participant} size={24} />
            <Text variant="label" weight="medium" numberOfLines={1} className="shrink">
              {isOwn ? t('member.you') : participant.displayName}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
