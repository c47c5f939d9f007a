import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/shared/i18n';
import { outbox } from '@/shared/outbox';
import { ActionSheet, Banner } from '@/shared/ui';

import { listRejectedEntries, type LocalExpense } from '../model/local-expense';

/** Says why the server refused a change to the expense, and offers to fix, retry or discard it. */
export function RejectionBanner({ expense }: { expense: LocalExpense }): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const entries = listRejectedEntries(expense);
  const [entry] = entries;
  if (!entry) return null;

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
          entry.payload.action !== 'delete' && {
            icon: Pencil,
            label: t('unsent.fix'),
            onPress: () =>
              navigation.navigate('ExpenseForm', {
                eventId: expense.eventId,
                expenseId: expense.id,
              }),
          },
          {
            icon: RotateCw,
            label: t('common:actions.retry'),
            onPress: () => entries.forEach(({ id }) => void outbox.retryEntry(id)),
          },
          {
            icon: Trash,
            label: t('unsent.discard'),
            isDestructive: true,
            onPress: () => void outbox.discardEntries(entries.map(({ id }) => id)),
          },
        ]}
      />
    </>
  );
}
