import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListInvitesQueryKey, invalidateQueries, revokeInvite, type Invite } from '@/shared/api';
import { runRequest } from '@/shared/lib/run-request';
import { Button } from '@/shared/ui';

export function RevokeButton({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('event');
  const { id, eventId, targetGroupName: name } = invite;

  function requestRevocation(): void {
    void runRequest({
      confirmation: {
        title: t('invite.revokeTitle'),
        message: t('invite.revokeMessage'),
        confirmLabel: t('invite.revokeConfirm'),
        isDestructive: true,
      },
      async send() {
        await revokeInvite(eventId, id);
        void invalidateQueries(getListInvitesQueryKey(eventId));
      },
      successMessage: t('invite.revoked'),
    });
  }

  return (
    <Button
      size="small"
      variant="dangerText"
      label={t(name ? 'invite.revokeConfirm' : 'invite.revoke')}
      aria-label={name ? t('invite.revokeGroupLabel', { name }) : undefined}
      onPress={requestRevocation}
    />
  );
}
