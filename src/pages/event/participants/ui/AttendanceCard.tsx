import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover, formatEventSummary, isEventOver } from '@/entities/event';
import type { Event, Participant } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import { AvatarStack, Card, ProgressBar, Text } from '@/shared/ui';

interface AttendanceCardProps {
  event: Event;
  activeParticipants: Participant[];
}

export function AttendanceCard({ event, activeParticipants }: AttendanceCardProps): ReactNode {
  const { t } = useTranslation('event');
  const isOver = isEventOver(event, useNow());
  const capacity = isOver ? null : event.capacity;
  const count = activeParticipants.length;

  return (
    <Card padding="none">
      <EventCover event={event} className="h-36" />
      <View className="-mt-6 gap-2 px-4 pb-4">
        <AvatarStack people={activeParticipants} maxCount={6} size={42} />
        <View className="gap-0.5">
          <Text role="heading" variant="section">
            {t(isOver ? 'people' : 'going', { count })}
          </Text>
          <Text variant="label" color="foreground-muted">
            {capacity === null
              ? formatEventSummary(event)
              : t('participants.freeCapacity', { count: capacity - count })}
          </Text>
        </View>
        {capacity !== null && (
          <ProgressBar label={t('participants.capacityLabel')} progress={count / capacity} />
        )}
      </View>
    </Card>
  );
}
