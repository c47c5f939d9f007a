import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EventCover, type EventPhase } from '@/entities/event';
import type { EventListItem } from '@/shared/api';
import { Card, Icon, Text, useIsLargeText } from '@/shared/ui';

import { formatCardSubtitle } from '../model/card-text';
import { EventBadges } from './EventBadges';

const MIN_CHEVRON_WINDOW_WIDTH = 360;

export function EventCard({
  event,
  phase,
}: {
  event: EventListItem;
  phase: EventPhase;
}): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const hasChevron = useWindowDimensions().width >= MIN_CHEVRON_WINDOW_WIDTH && !isLargeText;

  return (
    <Card
      padding="none"
      className={`gap-3 p-2.5 ${isLargeText ? '' : 'flex-row items-center'}`}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <EventCover
        event={event}
        isMuted={phase === 'ended' || phase === 'cancelled'}
        className={`h-[72px] rounded-control ${isLargeText ? '' : 'w-[72px] self-start'}`}
      />
      <View className={isLargeText ? 'gap-1.5' : 'flex-1 gap-1.5'}>
        <View className="gap-0.5">
          <Text weight="semibold">{event.title}</Text>
          <Text variant="label" color="foreground-muted">
            {formatCardSubtitle(event, phase)}
          </Text>
        </View>
        <EventBadges event={event} />
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="foreground-subtle" />}
    </Card>
  );
}
