import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS, RejectionBanner, UnsentMark, type Member } from '@/entities/expense';
import type { ExpenseInput } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { outbox } from '@/shared/outbox';
import { useCurrentUserId } from '@/shared/session';
import { ListRow, Text } from '@/shared/ui';

import type { ExpenseItem } from '../model/list-items';

/** The effect of the expense on the current user. */
function ShareCaption({ expense }: { expense: ExpenseInput }): ReactNode {
  const { t } = useTranslation('expense');
  const currentUserId = useCurrentUserId();
  const { amountMinor, currency, payerId, splits } = expense;
  const shareMinor = splits.find((split) => split.userId === currentUserId)?.amountMinor ?? 0;
  const lentMinor = payerId === currentUserId ? amountMinor - shareMinor : 0;

  function getCaption(): string {
    if (lentMinor > 0) return t('list.lent', { amount: formatMoney(lentMinor, currency) });
    if (shareMinor > 0) return t('list.share', { amount: formatMoney(shareMinor, currency) });
    return t('list.notInvolved');
  }

  return (
    <Text
      variant="caption"
      color={lentMinor > 0 ? 'primary' : 'foreground-muted'}
      isTabular
      className="text-right"
    >
      {getCaption()}
    </Text>
  );
}

export function ExpenseRow({ item, payer }: { item: ExpenseItem; payer: Member }): ReactNode {
  const { t } = useTranslation('expense');
  const { expense, unsentEntry } = item;

  return (
    <View>
      <ListRow
        icon={CATEGORY_ICONS[expense.category ?? 'other']}
        title={expense.title}
        subtitle={
          payer.isCurrentUser ? t('list.paidByYou') : t('list.paidBy', { name: payer.name })
        }
        onPress={
          unsentEntry?.status === 'failed'
            ? () => void outbox.retryEntry(unsentEntry.id)
            : undefined
        }
        trailing={
          <View className="max-w-[45%] items-end gap-0.5">
            <Text weight="semibold" isTabular className="text-right">
              {formatMoney(expense.amountMinor, expense.currency)}
            </Text>
            {unsentEntry ? (
              <UnsentMark status={unsentEntry.status} />
            ) : (
              <ShareCaption expense={expense} />
            )}
          </View>
        }
      />
      {unsentEntry?.status === 'rejected' && <RejectionBanner entry={unsentEntry} />}
    </View>
  );
}
