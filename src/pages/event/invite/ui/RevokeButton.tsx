import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getListInvitesQueryKey,
  invalidateQueries,
  useRevokeInvite,
  type Invite,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Button, confirmAction, showToast } from '@/shared/ui';

export function RevokeButton({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('event');
  const { mutate, isPending } = useRevokeInvite({
    mutation: {
      async onSuccess() {
        showToast(t('invite.revoked'), { tone: 'success' });
        await invalidateQueries(getListInvitesQueryKey(invite.eventId));
      },
      onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
    },
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('invite.revokeTitle'),
      message: t('invite.revokeMessage'),
      confirmLabel: t('invite.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ id: invite.eventId, inviteId: invite.id });
  }

  return (
    <Button
      size="small"
      variant="dangerText"
      label={t('invite.revoke')}
      isLoading={isPending}
      onPress={() => void confirmRevocation()}
    />
  );
}
