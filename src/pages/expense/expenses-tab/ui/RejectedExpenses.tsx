import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  applyUnsentChanges,
  CATEGORY_ICONS,
  changeExpenseOperation,
  RejectionBanner,
} from '@/entities/expense';
import { formatMoney } from '@/shared/lib/money';
import { useOutboxEntries } from '@/shared/outbox';
import { ListRow, SectionHeader } from '@/shared/ui';

/** Lists the refused expenses of all events, including those that the user can no longer open. */
export function RejectedExpenses(): ReactNode {
  const { t } = useTranslation('expense');
  const entries = useOutboxEntries(changeExpenseOperation).filter(
    (entry) => entry.status === 'rejected',
  );
  if (entries.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('unsent.rejected')} />
      {applyUnsentChanges([], entries).map((expense) => {
        const { category = 'other', title, amountMinor, currency } = expense;
        return (
          <View key={expense.id}>
            <ListRow
              icon={CATEGORY_ICONS[category]}
              title={title}
              subtitle={formatMoney(amountMinor, currency)}
            />
            <RejectionBanner expense={expense} />
          </View>
        );
      })}
    </View>
  );
}
