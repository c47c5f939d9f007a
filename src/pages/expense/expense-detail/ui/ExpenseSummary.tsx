import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AmountText,
  CATEGORY_ICONS,
  formatPaidBy,
  ReceiptThumbnail,
  RejectionBanner,
  UnsentMark,
  useMemberLookup,
  type LocalExpense,
} from '@/entities/expense';
import type { Participant } from '@/shared/api';
import { formatWeekdayDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { Avatar, Banner, Card, IconTile, ListRow, SectionHeader, Text } from '@/shared/ui';

import { RecurrenceRow } from './RecurrenceRow';

interface ExpenseSummaryProps {
  expense: LocalExpense;
  participants: Participant[];
  canEdit: boolean;
}

function ExpenseHeading({ expense }: { expense: LocalExpense }): ReactNode {
  const { t } = useTranslation('expense');
  const { category = 'other', originalAmountMinor, originalCurrency } = expense;
  const [unsentEntry] = expense.unsentEntries;

  return (
    <View className="items-center gap-1 pb-1">
      <IconTile icon={CATEGORY_ICONS[category]} size={56} />
      <Text role="heading" variant="section" className="pt-2 text-center">
        {expense.title}
      </Text>
      <AmountText variant="hero" className="text-center">
        {formatMoney(expense.amountMinor, expense.currency)}
      </AmountText>
      {originalAmountMinor && originalCurrency ? (
        <Text variant="label" weight="medium" className="text-center">
          {t('detail.original', { amount: formatMoney(originalAmountMinor, originalCurrency) })}
        </Text>
      ) : null}
      <Text variant="label" color="foreground-muted" className="text-center">
        {t('detail.summary', {
          category: t(`categories.${category}`),
          date: formatWeekdayDate(expense.date),
        })}
      </Text>
      {unsentEntry?.status === 'pending' && <UnsentMark status="pending" />}
    </View>
  );
}

export function ExpenseSummary({ expense, participants, canEdit }: ExpenseSummaryProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const getMember = useMemberLookup(participants);
  const { payerId, authorId = payerId, receiptKey, recurrenceId } = expense;
  const payer = getMember(payerId);
  const receipt = { receiptKey, fileName: expense.receiptImage?.fileName };

  return (
    <>
      {expense.isDeleted && <Banner tone="warning" message={t('detail.deletedNote')} />}
      <RejectionBanner expense={expense} />
      <ExpenseHeading expense={expense} />
      <Card padding="rows">
        <ListRow
          leading={<Avatar {...payer.avatar} />}
          title={formatPaidBy(payer)}
          subtitle={
            authorId === payerId
              ? undefined
              : t('detail.addedBy', { name: getMember(authorId).avatar.displayName })
          }
        />
        {recurrenceId ? (
          <RecurrenceRow eventId={expense.eventId} recurrenceId={recurrenceId} canStop={canEdit} />
        ) : null}
        {receiptKey ? (
          <ListRow
            leading={<ReceiptThumbnail {...receipt} />}
            title={t('receipt.view')}
            onPress={() => navigation.navigate('ReceiptViewer', receipt)}
          />
        ) : null}
      </Card>
      <View>
        <SectionHeader title={t(`detail.splitTitles.${expense.splitMode}`)} className="py-1" />
        {expense.splits.map(({ userId, amountMinor, shareCount }) => (
          <ListRow
            key={userId}
            leading={<Avatar {...getMember(userId).avatar} size={36} />}
            title={getMember(userId).name}
            subtitle={shareCount ? t('detail.shareCount', { count: shareCount }) : undefined}
            detail={<AmountText>{formatMoney(amountMinor, expense.currency)}</AmountText>}
          />
        ))}
      </View>
    </>
  );
}
