import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EventCover } from '@/entities/event';
import type { EventListItem } from '@/shared/api';
import { Card, Icon, Text } from '@/shared/ui';

import { formatCardSubtitle, formatPastCardSubtitle } from '../model/card-text';
import { EventBadges } from './EventBadges';

export function EventCard({ event, isPast }: { event: EventListItem; isPast: boolean }): ReactNode {
  const navigation = useNavigation();

  return (
    <Card
      padding="none"
      className="flex-row items-center gap-3 p-2.5"
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventCover
        event={event}
        isMuted={isPast}
        className="h-[72px] w-[72px] self-start rounded-control"
      />
      <View className="flex-1 gap-1.5">
        <View className="gap-0.5">
          <Text weight="semibold">{event.title}</Text>
          <Text variant="label" color="foreground-muted">
            {isPast ? formatPastCardSubtitle(event) : formatCardSubtitle(event)}
          </Text>
        </View>
        <EventBadges event={event} />
      </View>
      <Icon icon={ChevronRight} color="foreground-subtle" />
    </Card>
  );
}
