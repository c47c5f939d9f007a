import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createExpenseOperation, useMemberLookup } from '@/entities/expense';
import type { Event, ExpenseInput, Participant } from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import { triggerHaptic } from '@/shared/lib/haptics';
import { useDiscardGuard } from '@/shared/navigation';
import { outbox } from '@/shared/outbox';
import { useCurrentUserId } from '@/shared/session';
import {
  Banner,
  BottomBar,
  Button,
  Card,
  Divider,
  Header,
  OfflineBanner,
  Screen,
} from '@/shared/ui';

import { createFormValues } from '../model/form-values';
import { resolveExpenseForm } from '../model/resolve-form';
import { AmountField } from './AmountField';
import { PayerAndDateRow } from './PayerAndDateRow';
import { SplitSection } from './SplitSection';
import { SplitSummary } from './SplitSummary';
import { TitleRow } from './TitleRow';

interface ExpenseFormProps {
  event: Event;
  participants: Participant[];
}

export function ExpenseForm({ event, participants }: ExpenseFormProps): ReactNode {
  const { t } = useTranslation('expense');
  const navigation = useNavigation();
  const currentUserId = useCurrentUserId();
  const getMember = useMemberLookup(participants);
  const [defaultValues] = useState(() =>
    createFormValues(participants, currentUserId, event.currency),
  );
  const form = useForm({ defaultValues, resolver: resolveExpenseForm });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  const saveMutation = useMutation({
    mutationFn: (expense: ExpenseInput) =>
      outbox.enqueue(createExpenseOperation, { eventId: event.id, expense }),
    onSuccess() {
      triggerHaptic('success');
      disableGuard();
      navigation.goBack();
    },
  });

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        header={<Header variant="close" title={t('add')} />}
        footer={
          <BottomBar>
            {saveMutation.error && (
              <Banner tone="danger" message={getErrorMessage(saveMutation.error)} />
            )}
            <SplitSummary />
            <Button
              label={t('form.save')}
              isLoading={saveMutation.isPending || saveMutation.isSuccess}
              onPress={form.handleSubmit((expense) => saveMutation.mutate(expense))}
            />
          </BottomBar>
        }
      >
        <OfflineBanner />
        <AmountField />
        <Card padding="rows">
          <TitleRow />
          <Divider />
          <PayerAndDateRow getMember={getMember} />
        </Card>
        <SplitSection getMember={getMember} />
      </Screen>
    </FormProvider>
  );
}
