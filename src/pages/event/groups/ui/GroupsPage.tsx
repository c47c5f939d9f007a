import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow, useGroups } from '@/entities/group';
import type { GroupListItem } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import type { PageProps } from '@/shared/navigation';
import {
  AvatarStack,
  BottomBar,
  Button,
  Card,
  EmptyState,
  Header,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
  useRefreshControl,
  VirtualList,
} from '@/shared/ui';

export function GroupsPage({ navigation }: PageProps<'Groups'>): ReactNode {
  const { t } = useTranslation('event');
  const query = useGroups();
  const refreshControl = useRefreshControl(query.refetch);
  const isEmpty = query.data?.length === 0;

  function renderGroup(group: GroupListItem): ReactElement {
    const people = group.memberPreviews.map((member, joinIndex) => ({ ...member, joinIndex }));
    return (
      <Card padding="rows" className="mb-2.5">
        <GroupRow
          group={group}
          detail={<AvatarStack people={people} totalCount={group.memberCount} />}
          onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
        />
      </Card>
    );
  }

  return (
    <Screen
      isScrollable={!query.data?.length}
      contentClassName=""
      header={<Header title={t('groups.title')} />}
      footer={
        <BottomBar>
          <Button
            label={t('groups.create')}
            icon={Plus}
            onPress={() => navigation.navigate('GroupForm')}
          />
        </BottomBar>
      }
    >
      <OfflineBanner message={t('offlineMessage')} className="mx-4 mb-2" />
      <QueryState query={query} skeleton={<ListSkeleton className="px-4" />}>
        {(groups) =>
          isEmpty ? (
            <EmptyState
              illustration="people"
              title={t('groups.emptyTitle')}
              message={t('groups.description')}
            />
          ) : (
            <VirtualList
              data={groups}
              keyExtractor={(group) => group.id}
              renderItem={({ item }) => renderGroup(item)}
              ListHeaderComponent={
                <Text color="foreground-muted" className="pb-4 pt-1">
                  {t('groups.description')}
                </Text>
              }
              onEndReached={() => query.hasNextPage && void query.fetchNextPage()}
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
