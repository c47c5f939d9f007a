import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/i18n';
import { outbox, type OutboxEntry } from '@/shared/outbox';
import { ActionSheet, Banner } from '@/shared/ui';

/** Says why the server refused `entry`, and lets the user retry or discard it. */
export function RejectionBanner({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        tone="danger"
        message={getErrorMessage(entry.error)}
        action={{ label: t('unsent.review'), onPress: () => setIsSheetOpen(true) }}
        className="mb-2"
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('unsent.rejected')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: RotateCw,
            label: t('common:actions.retry'),
            onPress: () => void outbox.retryEntry(entry.id),
          },
          {
            icon: Trash,
            label: t('unsent.discard'),
            isDestructive: true,
            onPress: () => void outbox.discardEntries([entry.id]),
          },
        ]}
      />
    </>
  );
}
