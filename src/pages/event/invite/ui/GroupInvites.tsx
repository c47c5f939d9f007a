import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupRow, useGroups } from '@/entities/group';
import type { GroupListItem, Invite } from '@/shared/api';
import { showErrorToast } from '@/shared/lib/run-request';
import { Button, ListRow, SectionHeader } from '@/shared/ui';

import { useInviteCreation } from '../model/use-invite-creation';
import { RevokeButton } from './RevokeButton';

function InviteButton({ eventId, group }: { eventId: string; group: GroupListItem }): ReactNode {
  const { t } = useTranslation('event');
  const { mutate, isPending } = useInviteCreation(eventId, group.id);

  return (
    <Button
      size="small"
      variant="soft"
      label={t('invite.inviteGroup')}
      aria-label={t('invite.inviteGroupLabel', { name: group.name })}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
}

export function GroupInvites({
  eventId,
  invites,
}: {
  eventId: string;
  invites: Invite[];
}): ReactNode {
  const { t } = useTranslation('event');
  const navigation = useNavigation();
  const { data: groups = [], hasNextPage, fetchNextPage } = useGroups();
  const uninvitedGroups = groups.filter(
    (group) => !invites.some((invite) => invite.targetGroupId === group.id),
  );

  return (
    <View>
      <SectionHeader title={t('invite.groups')} className="mb-1" />
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          icon={MailCheck}
          title={invite.targetGroupName ?? ''}
          subtitle={t('invite.groupInvited')}
          detail={<RevokeButton invite={invite} />}
        />
      ))}
      {uninvitedGroups.map((group) => (
        <GroupRow
          key={group.id}
          group={group}
          detail={<InviteButton eventId={eventId} group={group} />}
        />
      ))}
      {hasNextPage && (
        <Button
          variant="text"
          label={t('invite.moreGroups')}
          onPress={() => void fetchNextPage()}
        />
      )}
      <ListRow
        icon={Plus}
        title={t('groups.create')}
        subtitle={t('invite.groupsHint')}
        onPress={() => navigation.navigate('GroupForm')}
      />
    </View>
  );
}
