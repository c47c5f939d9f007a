import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventCover, EventPhaseBadge, type EventPhase } from '@/entities/event';
import type { EventListItem } from '@/shared/api';
import { AvatarStack, Card, Text, useIsLargeText } from '@/shared/ui';

import { formatHeroSubtitle } from '../model/card-text';
import { EventBadges } from './EventBadges';

export function HeroCard({ event, phase }: { event: EventListItem; phase: EventPhase }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card padding="none" onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <EventCover event={event} className="h-[178px] p-3">
        <EventPhaseBadge event={event} />
      </EventCover>
      <View className="gap-3 px-4 py-3.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="section">{event.title}</Text>
            <Text variant="label" color="foreground-muted">
              {formatHeroSubtitle(event, phase)}
            </Text>
          </View>
          {!isLargeText && (
            <AvatarStack people={event.participantPreviews} totalCount={event.participantCount} />
          )}
        </View>
        <EventBadges event={event} />
      </View>
    </Card>
  );
}
