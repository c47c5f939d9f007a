import { useMemo } from 'react';

import {
  blockUser,
  getListBlockedUsersQueryKey,
  invalidateQueries,
  unblockUser,
  useListBlockedUsers,
} from '@/shared/api';
import { getErrorMessage, i18n } from '@/shared/i18n';
import { confirmAction, showToast } from '@/shared/ui';

export function useBlockedUserIds(): ReadonlySet<string> {
  const { data } = useListBlockedUsers();
  return useMemo(() => new Set(data?.items.map(({ userId }) => userId)), [data]);
}

async function awaitBlockChange(request: Promise<void>, successMessage: string): Promise<void> {
  try {
    await request;
    await invalidateQueries(getListBlockedUsersQueryKey());
    showToast(successMessage, { tone: 'success' });
  } catch (error) {
    showToast(getErrorMessage(error), { tone: 'error' });
  }
}

export async function confirmBlock(userId: string, name: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('account:blocks.blockTitle', { name }),
    message: i18n.t('account:blocks.blockMessage'),
    confirmLabel: i18n.t('account:blocks.blockConfirm'),
    isDestructive: true,
  });
  if (isConfirmed)
    await awaitBlockChange(blockUser(userId), i18n.t('account:blocks.blocked', { name }));
}

export function removeBlock(userId: string, name: string): Promise<void> {
  return awaitBlockChange(unblockUser(userId), i18n.t('account:blocks.unblocked', { name }));
}
