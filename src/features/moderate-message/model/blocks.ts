import { useMemo } from 'react';

import { invalidateAlbums } from '@/entities/media';
import {
  blockUser,
  getListBlockedUsersQueryKey,
  invalidateQueries,
  unblockUser,
  useListBlockedUsers,
} from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { runRequest } from '@/shared/lib/run-request';

export function useBlockedUserIds(): ReadonlySet<string> {
  const { data } = useListBlockedUsers();
  return useMemo(() => new Set(data?.items.map(({ userId }) => userId)), [data]);
}

/** An album omits the media of blocked people. */
function invalidateBlockQueries(): Promise<void> {
  invalidateAlbums();
  return invalidateQueries(getListBlockedUsersQueryKey());
}

export function confirmBlock(userId: string, name: string): Promise<void> {
  return runRequest({
    confirmation: {
      title: i18n.t('account:blocks.blockTitle', { name }),
      message: i18n.t('account:blocks.blockMessage'),
      confirmLabel: i18n.t('account:blocks.blockConfirm'),
      isDestructive: true,
    },
    send: () => blockUser(userId).then(invalidateBlockQueries),
    successMessage: i18n.t('account:blocks.blocked', { name }),
  });
}

export function removeBlock(userId: string, name: string): Promise<void> {
  return runRequest({
    send: () => unblockUser(userId).then(invalidateBlockQueries),
    successMessage: i18n.t('account:blocks.unblocked', { name }),
  });
}
