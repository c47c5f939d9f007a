import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useParticipants } from '@/entities/participant';
import { AddGuestSheet } from '@/features/manage-guests';
import { useGetEvent } from '@/shared/api';
import { combineQueries } from '@/shared/lib/combine-queries';
import type { PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
  useIsLargeText,
} from '@/shared/ui';

import { ParticipantList } from './ParticipantList';

const skeleton = (
  <View className="gap-2 px-4 pt-2">
    <Skeleton shape="card" height={180} />
    <ListSkeleton leadingShape="circle" rowCount={4} />
  </View>
);

export function ParticipantsPage({ route, navigation }: PageProps<'Participants'>): ReactNode {
  const { t } = useTranslation('event');
  const isLargeText = useIsLargeText();
  const { eventId } = route.params;
  const eventQuery = useGetEvent(eventId);
  const query = combineQueries({ event: eventQuery, participants: useParticipants(eventId) });
  const [isGuestSheetOpen, setIsGuestSheetOpen] = useState(false);
  const canManage = eventQuery.data?.permissions.includes('manageParticipants');

  return (
    <Screen
      isScrollable={!query.data}
      contentClassName=""
      header={
        <Header
          title={t(canManage && !isLargeText ? 'participants.manageTitle' : 'participants.title')}
          subtitle={eventQuery.data?.title}
        />
      }
      footer={
        <BottomBar className="flex-row flex-wrap">
          {canManage && (
            <Button
              variant="secondary"
              label={t('participants.addGuest')}
              onPress={() => setIsGuestSheetOpen(true)}
              className="grow"
            />
          )}
          <Button
            label={t('invite.title')}
            onPress={() => navigation.navigate('Invite', { eventId })}
            className="grow"
          />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('offlineMessage')} className="mx-4 mb-2" />
      <QueryState query={query} skeleton={skeleton}>
        {(data) => <ParticipantList {...data} />}
      </QueryState>
      <AddGuestSheet
        eventId={eventId}
        isOpen={isGuestSheetOpen}
        onClose={() => setIsGuestSheetOpen(false)}
      />
    </Screen>
  );
}
