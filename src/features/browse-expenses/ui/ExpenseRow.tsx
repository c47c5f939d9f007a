import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  CATEGORY_ICONS,
  RejectionBanner,
  UnsentMark,
  type LocalExpense,
  type Member,
} from '@/entities/expense';
import { formatMoney } from '@/shared/lib/money';
import { outbox } from '@/shared/outbox';
import { ListRow, Text, useIsLargeText } from '@/shared/ui';

interface ExpenseRowProps {
  expense: LocalExpense;
  payer: Member;
  /** The person whose share the row states. */
  subject: Member;
}

function ShareCaption({ expense, subject }: Omit<ExpenseRowProps, 'payer'>): ReactNode {
  const { t } = useTranslation('expense');
  const isLargeText = useIsLargeText();
  const { amountMinor, currency, payerId, splits } = expense;
  const shareMinor = splits.find((split) => split.userId === subject.userId)?.amountMinor ?? 0;
  const lentMinor = payerId === subject.userId ? amountMinor - shareMinor : 0;

  function getCaption(): string {
    const amount = formatMoney(lentMinor || shareMinor, currency);
    if (lentMinor > 0) return t(subject.isCurrentUser ? 'list.lent' : 'list.otherLent', { amount });
    if (shareMinor > 0)
      return t(subject.isCurrentUser ? 'list.share' : 'list.otherShare', { amount });
    return t('list.notInvolved');
  }

  return (
    <Text
      variant="caption"
      color={lentMinor > 0 ? 'primary' : 'foreground-muted'}
      isTabular
      className={isLargeText ? '' : 'text-right'}
    >
      {getCaption()}
    </Text>
  );
}

export function ExpenseRow({ expense, payer, subject }: ExpenseRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [unsentEntry] = expense.unsentEntries;

  function handlePress(): void {
    if (unsentEntry?.status === 'failed') void outbox.retryEntry(unsentEntry.id);
    else navigation.navigate('ExpenseDetail', { eventId: expense.eventId, expenseId: expense.id });
  }

  return (
    <View>
      <ListRow
        icon={CATEGORY_ICONS[expense.category ?? 'other']}
        title={expense.title}
        subtitle={
          payer.isCurrentUser ? t('list.paidByYou') : t('list.paidBy', { name: payer.name })
        }
        numberOfLines={2}
        onPress={handlePress}
        detail={
          <View className={`max-w-full gap-0.5 ${isLargeText ? 'items-start' : 'items-end'}`}>
            <AmountText>{formatMoney(expense.amountMinor, expense.currency)}</AmountText>
            {unsentEntry ? (
              <UnsentMark status={unsentEntry.status} />
            ) : (
              <ShareCaption expense={expense} subject={subject} />
            )}
          </View>
        }
      />
      {unsentEntry && <RejectionBanner expense={expense} />}
    </View>
  );
}
