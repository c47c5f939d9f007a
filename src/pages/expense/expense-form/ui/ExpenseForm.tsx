import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmSettledChange, useMemberLookup, type LocalExpense } from '@/entities/expense';
import { useGetBalances, type Event, type ExpenseInput, type Participant } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { formatDate, getToday } from '@/shared/lib/dates';
import { triggerHaptic } from '@/shared/lib/haptics';
import { useDiscardGuard } from '@/shared/navigation';
import { useCurrentUserId } from '@/shared/session';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  Divider,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  showToast,
} from '@/shared/ui';

import { convertToFormValues, createFormValues } from '../model/form-values';
import { resolveExpenseForm } from '../model/resolve-form';
import { hasBalanceChange, isNewExpense, saveExpense } from '../model/save-expense';
import { useRecentCurrencies } from '../model/use-recent-currencies';
import { useScannedReceipt } from '../model/use-scanned-receipt';
import { AmountField } from './AmountField';
import { ConversionCard } from './ConversionCard';
import { PayerAndDateRow } from './PayerAndDateRow';
import { ReceiptRow } from './ReceiptRow';
import { RepeatRow } from './RepeatRow';
import { SplitSection } from './SplitSection';
import { SplitSummary } from './SplitSummary';
import { TitleRow } from './TitleRow';

interface ExpenseFormProps {
  event: Event;
  participants: Participant[];
  /** The expense to edit. */
  original?: LocalExpense;
}

export function ExpenseForm({ event, participants, original }: ExpenseFormProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const currentUserId = useCurrentUserId();
  const getMember = useMemberLookup(participants);
  const [defaultValues] = useState(() =>
    original
      ? convertToFormValues(participants, original, event.currency)
      : createFormValues(participants, currentUserId, event.currency),
  );
  const form = useForm({ defaultValues, resolver: resolveExpenseForm });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const hasScannedAmount = useScannedReceipt(form.setValue);
  const recentCurrencies = useRecentCurrencies(event.id);
  const balancesQuery = useGetBalances(event.id);

  const saveMutation = useMutation({
    mutationFn: saveExpense,
    onSuccess(_result, { expense: { date } }) {
      triggerHaptic('success');
      // The list is ordered by date, so an earlier expense can be out of view.
      if (!original && date < getToday()) {
        showToast(t('form.addedOn', { date: formatDate(date) }), { tone: 'success' });
      }
      disableGuard();
      navigation.goBack();
    },
  });

  async function submitExpense(expense: ExpenseInput): Promise<void> {
    const needsCheck = original !== undefined && hasBalanceChange(original, expense);
    if (needsCheck && !(await confirmSettledChange(original, balancesQuery.data))) return;
    saveMutation.mutate({ eventId: event.id, expense, values: form.getValues(), original });
  }

  function openScanner(): void {
    navigation.navigate('ReceiptScan', { eventId: event.id, currency: form.getValues('currency') });
  }

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={
          <Header
            variant="close"
            title={t(original ? 'form.editTitle' : 'add')}
            actions={
              <IconButton
                icon={ScanLine}
                color="primary"
                label={t('receipt.scan')}
                onPress={openScanner}
              />
            }
          />
        }
        footer={
          <BottomBar>
            {saveMutation.error && (
              <Banner tone="danger" message={getErrorMessage(saveMutation.error)} />
            )}
            <SplitSummary />
            <Button
              label={t('form.save')}
              isLoading={saveMutation.isPending || saveMutation.isSuccess}
              onPress={form.handleSubmit(submitExpense)}
            />
          </BottomBar>
        }
      >
        <OfflineBanner />
        <AmountField
          autoFocus={!original && !hasScannedAmount}
          recentCurrencies={recentCurrencies}
        />
        <ConversionCard />
        <Card padding="rows">
          <TitleRow />
          <Divider />
          <PayerAndDateRow getMember={getMember} />
        </Card>
        <SplitSection getMember={getMember} />
        <Card padding="rows">
          <ReceiptRow onScan={openScanner} />
          {isNewExpense(original) && <RepeatRow />}
        </Card>
      </Screen>
    </FormProvider>
  );
}
