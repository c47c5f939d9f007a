import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEventPhase } from '@/entities/event';
import { useGetEvent, useListInvites, type Event, type Invite } from '@/shared/api';
import { getDevice } from '@/shared/device';
import { useNow } from '@/shared/lib/use-now';
import type { PageProps } from '@/shared/navigation';
import {
  BottomBar,
  Button,
  EmptyState,
  Header,
  OfflineBanner,
  QueryState,
  Screen,
  Skeleton,
} from '@/shared/ui';

import { CreateLinkBar } from './CreateLinkBar';
import { InviteLinks } from './InviteLinks';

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

export function InvitePage({ route }: PageProps<'Invite'>): ReactNode {
  const { t } = useTranslation('event');
  const nowMs = useNow();
  const eventQuery = useGetEvent(route.params.eventId);
  const invitesQuery = useListInvites(route.params.eventId);
  const event = eventQuery.data;
  const invites = invitesQuery.data?.items;
  const phase = event && getEventPhase(event, nowMs);
  const header = <Header title={t('invite.title')} subtitle={event?.title} />;
  const skeleton = <Skeleton shape="card" height={440} />;

  if (phase === 'draft' || phase === 'ended' || phase === 'cancelled') {
    return (
      <Screen isScrollable header={header}>
        <EmptyState
          illustration={phase === 'draft' ? 'people' : 'expiredInvite'}
          title={t(`invite.${phase}Title`)}
          message={t(`invite.${phase}Message`)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={event && invites && <InviteFooter event={event} invite={invites[0]} />}
      onRefresh={invitesQuery.refetch}
    >
      <OfflineBanner message={t('offlineMessage')} />
      <QueryState query={eventQuery} skeleton={skeleton}>
        {(loadedEvent) => (
          <QueryState query={invitesQuery} skeleton={skeleton}>
            {({ items }) => <InviteLinks event={loadedEvent} invites={items} />}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
