import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Event, Invite } from '@/shared/api';
import { formatDateTime } from '@/shared/lib/dates';
import { EmptyState, ListRow, SectionHeader } from '@/shared/ui';

import { InviteCard } from './InviteCard';
import { RevokeButton } from './RevokeButton';

export function InviteLinks({ event, invites }: { event: Event; invites: Invite[] }): ReactNode {
  const { t } = useTranslation('event');
  const [newestInvite, ...olderInvites] = invites;
  const canManage = event.permissions.includes('manageInvites');

  if (!newestInvite) {
    return (
      <EmptyState
        illustration="people"
        title={t(canManage ? 'invite.emptyTitle' : 'invite.noLinkTitle')}
        message={t(canManage ? 'invite.emptyMessage' : 'invite.noLinkMessage')}
      />
    );
  }
  return (
    <View className="gap-2">
      <InviteCard event={event} invite={newestInvite} />
      {canManage && <RevokeButton invite={newestInvite} />}
      {canManage && olderInvites.length > 0 && (
        <View>
          <SectionHeader title={t('invite.olderLinks')} className="mb-1" />
          {olderInvites.map((invite) => (
            <ListRow
              key={invite.id}
              icon={Link}
              title={t('invite.createdAt', { date: formatDateTime(invite.createdAt) })}
              detail={<RevokeButton invite={invite} />}
            />
          ))}
        </View>
      )}
    </View>
  );
}
