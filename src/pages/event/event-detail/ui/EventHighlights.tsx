import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatEventTime, isEventOver } from '@/entities/event';
import { FeeRow, getFee, listActiveParticipants, useParticipants } from '@/entities/participant';
import type { Event } from '@/shared/api';
import { useNow } from '@/shared/lib/use-now';
import { useCurrentUserId } from '@/shared/session';
import { AvatarStack, ListRow } from '@/shared/ui';

export function EventHighlights({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const participants = listActiveParticipants(useParticipants(event.id).data ?? []);
  const organiser = participants.find((participant) => participant.role === 'organiser');
  const currentUserId = useCurrentUserId();
  const ownParticipant = participants.find(({ userId }) => userId === currentUserId);
  const ownFee = ownParticipant && getFee(event, ownParticipant);
  const { meetup, origin, capacity } = event;
  const count = participants.length;
  const time = formatEventTime(event.startAt, event.timezone);
  const isOver = isEventOver(event, useNow());
  const goingText = capacity
    ? t('detail.goingWithCapacity', { count, capacity })
    : t('going', { count });

  return (
    <View className="-my-2">
      <ListRow
        icon={Flag}
        title={t(meetup ? 'detail.meetAt' : 'detail.startsAt', { time })}
        subtitle={(meetup ?? origin).label}
      />
      {organiser && (
        <ListRow
          icon={Users}
          title={isOver ? t('people', { count }) : goingText}
          subtitle={
            event.role === 'organiser'
              ? t('detail.ownEvent')
              : t('detail.organiser', { name: organiser.displayName })
          }
          detail={<AvatarStack people={participants} />}
          onPress={() => navigation.navigate('Participants', { eventId: event.id })}
        />
      )}
      {ownFee && <FeeRow title={t('payments.ownFee')} fee={ownFee} />}
    </View>
  );
}
