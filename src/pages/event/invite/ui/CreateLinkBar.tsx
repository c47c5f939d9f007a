import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/i18n';
import { Banner, BottomBar, Button } from '@/shared/ui';

import { useInviteCreation } from '../model/use-invite-creation';

export function CreateLinkBar({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation('event');
  const { mutate, isPending, error } = useInviteCreation(eventId);

  return (
    <BottomBar>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button
        label={t('invite.create')}
        icon={Link}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </BottomBar>
  );
}
