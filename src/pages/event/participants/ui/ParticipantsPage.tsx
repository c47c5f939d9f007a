import { FlashList } from '@shopify/flash-list';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listActiveParticipants, ParticipantRow, useParticipants } from '@/entities/participant';
import { useGetEvent, type Participant } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import type { PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  useRefreshControl,
} from '@/shared/ui';

import { canRemoveParticipant } from '../model/removal';
import { RemoveButton } from './RemoveButton';

export function ParticipantsPage({ route, navigation }: PageProps<'Participants'>): ReactNode {
  const { t } = useTranslation('event');
  const { eventId } = route.params;
  const { data: event } = useGetEvent(eventId);
  const query = useParticipants(eventId);
  const refreshControl = useRefreshControl(query.refetch);
  const canManage = event?.permissions.includes('manageParticipants');

  function renderParticipant(participant: Participant): ReactElement {
    const isRemovable = event && canRemoveParticipant(event, participant);
    return (
      <ParticipantRow
        participant={participant}
        trailing={
          isRemovable && <RemoveButton key={participant.userId} participant={participant} />
        }
      />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={t(canManage ? 'participants.manageTitle' : 'participants.title')}
          subtitle={event?.title}
        />
      }
      footer={
        <BottomBar>
          <Button
            label={t('invite.title')}
            icon={UserPlus}
            onPress={() => navigation.navigate('Invite', { eventId })}
          />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('offlineMessage')} className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ListSkeleton leadingShape="circle" className="px-4" />}>
        {(participants) => (
          <FlashList
            data={listActiveParticipants(participants)}
            keyExtractor={(participant) => participant.userId}
            renderItem={({ item }) => renderParticipant(item)}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
