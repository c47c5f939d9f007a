import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEventPhase } from '@/entities/event';
import { PublishBar } from '@/features/publish-event';
import { useGetEvent, useListInvites, type Event, type Invite } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { combineQueries } from '@/shared/lib/combine-queries';
import { useNow } from '@/shared/lib/use-now';
import type { PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { CreateLinkBar } from './CreateLinkBar';
import { GroupInvites } from './GroupInvites';
import { InviteLinks } from './InviteLinks';

const skeleton = (
  <View className="gap-6">
    <Skeleton shape="card" height={380} />
    <ListSkeleton rowCount={2} />
  </View>
);

function isOpenLink(invite: Invite): boolean {
  return !invite.targetGroupId;
}

function InviteSections({ event, invites }: { event: Event; invites: Invite[] }): ReactNode {
  return (
    <>
      <InviteLinks event={event} invites={invites.filter(isOpenLink)} />
      {event.permissions.includes('manageInvites') && (
        <GroupInvites
          eventId={event.id}
          invites={invites.filter((invite) => !isOpenLink(invite))}
        />
      )}
    </>
  );
}

function InviteFooter({ event, invite }: { event: Event; invite?: Invite }): ReactNode {
  const { t } = useTranslation('event');
  if (!invite) {
    return event.permissions.includes('manageInvites') && <CreateLinkBar eventId={event.id} />;
  }

  const shareText = t('invite.shareText', { title: event.title, url: invite.url });
  return (
    <BottomBar>
      <Button
        label={t('invite.share')}
        icon={Share}
        onPress={() => void getDevice().sharing.shareText(shareText)}
      />
    </BottomBar>
  );
}

export function InvitePage({ route, navigation }: PageProps<'Invite'>): ReactNode {
  const { t } = useTranslation('event');
  const nowMs = useNow();
  const eventQuery = useGetEvent(route.params.eventId);
  const invitesQuery = useListInvites(route.params.eventId);
  const query = combineQueries({ event: eventQuery, invitePage: invitesQuery });
  const event = eventQuery.data;
  const invites = query.data?.invitePage.items;
  const phase = event && getEventPhase(event, nowMs);
  const header = <Header title={t('invite.title')} subtitle={event?.title} />;

  if (phase === 'draft' || phase === 'ended' || phase === 'cancelled') {
    const canExtend = phase === 'ended' && event?.permissions.includes('editEvent');
    const openForm = (): void =>
      navigation.navigate('EventForm', { eventId: route.params.eventId });
    return (
      <Screen
        isScrollable
        header={header}
        footer={event?.status === 'draft' && <PublishBar event={event} />}
      >
        <EmptyState
          illustration={phase === 'draft' ? 'people' : 'expiredInvite'}
          title={t(`invite.${phase}Title`)}
          message={t(`invite.${phase}Message`)}
          action={canExtend ? { label: t('invite.extend'), onPress: openForm } : undefined}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={event && invites && <InviteFooter event={event} invite={invites.find(isOpenLink)} />}
      onRefresh={query.refetch}
    >
      <OfflineBanner message={t('offlineMessage')} />
      <QueryState query={query} skeleton={skeleton}>
        {(data) => <InviteSections event={data.event} invites={data.invitePage.items} />}
      </QueryState>
    </Screen>
  );
}
