import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeBlock } from '@/features/moderate-message';
import { useListBlockedUsers, type BlockedUser } from '@/shared/api';
import { SCREEN_MARGIN } from '@/shared/config';
import {
  Avatar,
  Button,
  EmptyState,
  Header,
  ListRow,
  ListSkeleton,
  OfflineBanner,
  QueryState,
  Screen,
  Text,
  useBottomClearance,
  VirtualList,
} from '@/shared/ui';

function BlockedUserRow({ userId, displayName: name, avatarUrl }: BlockedUser): ReactNode {
  const { t } = useTranslation('account');

  return (
    <ListRow
      leading={<Avatar displayName={name} avatarUrl={avatarUrl} />}
      title={name}
      detail={
        <Button
          size="small"
          variant="secondary"
          label={t('blocks.unblockShort')}
          aria-label={t('blocks.unblock', { name })}
          onPress={() => void removeBlock(userId, name)}
        />
      }
    />
  );
}

export function BlockedPeoplePage(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const query = useListBlockedUsers();
  const paddingBottom = useBottomClearance();

  return (
    <Screen header={<Header title={t('blocks.title')} />}>
      <OfflineBanner message={t('common:states.offlineReadOnly')} className="mx-4 mb-2" />
      <QueryState
        query={query}
        skeleton={<ListSkeleton leadingShape="circle" rowCount={3} className="px-4" />}
      >
        {({ items }) => (
          <VirtualList
            data={items}
            keyExtractor={(user) => user.userId}
            renderItem={({ item }) => <BlockedUserRow {...item} />}
            ListHeaderComponent={
              items.length > 0 ? (
                <Text color="foreground-muted" className="py-2">
                  {t('blocks.introduction')}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                illustration="people"
                title={t('blocks.emptyTitle')}
                message={t('blocks.emptyMessage')}
              />
            }
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
