import { randomUUID } from 'expo-crypto';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getListInvitesQueryKey, invalidateQueries, useCreateInvite } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { Banner, BottomBar, Button } from '@/shared/ui';

export function CreateLinkBar({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('event');
  // A retry reuses the id, so that a lost response does not create a second link.
  const [inviteId] = useState(randomUUID);
  const { mutate, isPending, error } = useCreateInvite({
    mutation: { onSuccess: () => invalidateQueries(getListInvitesQueryKey(eventId)) },
  });

  return (
    <BottomBar>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('invite.create')}
        icon={Link}
        isLoading={isPending}
        onPress={() => mutate({ id: eventId, data: { id: inviteId } })}
      />
    </BottomBar>
  );
}
