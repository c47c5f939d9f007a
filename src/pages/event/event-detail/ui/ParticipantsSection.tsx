import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatParticipantName,
  getRoleLabel,
  listActiveParticipants,
  useParticipants,
} from '@/entities/participant';
import type { Event } from '@/shared/api';
import { Avatar, ListRow, ListSkeleton, QueryState, SectionHeader } from '@/shared/ui';

const MAX_ROW_COUNT = 6;

export function ParticipantsSection({ event }: { event: Event }): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const query = useParticipants(event.id);
  const canManage = event.permissions.includes('manageParticipants');

  return (
    <View className="mt-2 gap-1">
      <SectionHeader
        title={t('participants.title')}
        action={{
          label: t(canManage ? 'detail.manage' : 'detail.seeAll'),
          onPress: () => navigation.navigate('Participants', { eventId: event.id }),
        }}
      />
      <QueryState
        isCompact
        query={query}
        skeleton={<ListSkeleton rowCount={3} leadingShape="circle" />}
      >
        {(participants) => (
          <View>
            {listActiveParticipants(participants)
              .slice(0, MAX_ROW_COUNT)
              .map((participant) => (
                <ListRow
                  key={participant.userId}
                  title={formatParticipantName(participant)}
                  subtitle={getRoleLabel(participant.role)}
                  leading={<Avatar {...participant} />}
                />
              ))}
          </View>
        )}
      </QueryState>
    </View>
  );
}
