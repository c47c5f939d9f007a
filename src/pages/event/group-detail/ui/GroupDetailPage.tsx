import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatParticipantName } from '@/entities/participant';
import {
  deleteGroup,
  getListGroupsQueryKey,
  getListReceivedInvitesQueryKey,
  invalidateQueries,
  leaveGroup,
  useGetGroup,
} from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import { runRequest } from '@/shared/lib/run-request';
import type { PageProps } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  Avatar,
  BottomBar,
  Button,
  Header,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

import { GroupSummary } from './GroupSummary';

export function GroupDetailPage({ route, navigation }: PageProps<'GroupDetail'>): ReactNode {
  const { t } = useTranslation('event');
  const { groupId } = route.params;
  const query = useGetGroup(groupId);
  const refreshControl = useRefreshControl(query.refetch);
  const group = query.data;
  const isOwner = group?.ownerId === useCurrentUserId();
  const exitKey = isOwner ? 'groups.delete' : 'groups.leave';

  function requestExit(): void {
    void runRequest({
      confirmation: {
        title: t(`${exitKey}.title`),
        message: t(`${exitKey}.message`),
        confirmLabel: t(`${exitKey}.confirm`),
        isDestructive: true,
      },
      async send() {
        await (isOwner ? deleteGroup(groupId) : leaveGroup(groupId));
        void invalidateQueries(getListGroupsQueryKey(), getListReceivedInvitesQueryKey());
        if (navigation.isFocused()) navigation.goBack();
      },
      successMessage: t(`${exitKey}.success`),
    });
  }

  const footer = (
    <BottomBar>
      {isOwner && (
        <Button
          label={t('groups.edit')}
          onPress={() => navigation.navigate('GroupForm', { groupId })}
        />
      )}
      <Button variant="dangerText" label={t(`${exitKey}.label`)} onPress={requestExit} />
    </BottomBar>
  );

  return (
    <Screen header={<Header title={t('groups.detailTitle')} />} footer={group && footer}>
      <OfflineBanner message={t('offlineMessage')} className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ListSkeleton leadingShape="circle" className="px-4" />}>
        {(loadedGroup) => (
          <VirtualList
            data={loadedGroup.members}
            keyExtractor={(member) => member.userId}
            renderItem={({ item: member, index }) => (
              <ListRow
                title={formatParticipantName(member)}
                subtitle={member.userId === loadedGroup.ownerId ? t('groups.owner') : undefined}
                leading={<Avatar {...member} joinIndex={index} />}
              />
            )}
            ListHeaderComponent={<GroupSummary group={loadedGroup} />}
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
