import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTrail } from '@/features/share-location';
import { runRequest } from '@/shared/lib/run-request';
import { Button } from '@/shared/ui';

export function DeleteTrailButton({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation(['location', 'common']);

  function confirmDeletion(): Promise<void> {
    return runRequest({
      confirmation: {
        title: t('trail.deleteTitle'),
        message: t('trail.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      },
      send: () => deleteTrail(eventId),
      successMessage: t('trail.deleted'),
    });
  }

  return (
    <Button
      size="small"
      variant="dangerText"
      icon={Trash2}
      label={t('trail.delete')}
      onPress={confirmDeletion}
    />
  );
}
