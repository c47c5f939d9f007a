import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventCover, type EventPhase } from '@/entities/event';
import type { EventListItem } from '@/shared/api';
import { Card, Icon, Text } from '@/shared/ui';

import { formatCardSubtitle } from '../model/card-text';
import { EventBadges } from './EventBadges';

export function EventCard({
  event,
  phase,
}: {
  event: EventListItem;
  phase: EventPhase;
}): ReactNode {
  const navigation = useNavigation();

  return (
    <Card
      padding="none"
      className="flex-row items-center gap-3 p-2.5"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventCover
        event={event}
        isMuted={phase === 'ended' || phase === 'cancelled'}
        className="h-[72px] w-[72px] self-start rounded-control"
      />
      <View className="flex-1 gap-1.5">
        <View className="gap-0.5">
          <Text weight="semibold">{event.title}</Text>
          <Text variant="label" color="foreground-muted">
            {formatCardSubtitle(event, phase)}
          </Text>
        </View>
        <EventBadges event={event} />
      </View>
      <Icon icon={ChevronRight} color="foreground-subtle" />
    </Card>
  );
}
