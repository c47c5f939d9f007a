import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/entities/expense';
import type { Settlement } from '@/shared/api';
import { formatDate } from '@/shared/lib/dates';
import { formatMoney } from '@/shared/lib/money';
import { showErrorToast } from '@/shared/lib/run-request';
import { ListRow } from '@/shared/ui';

import { describePayment } from '../model/payment';
import { confirmDispute, usePaymentMutation } from '../model/use-payment-mutation';

/** The recipient can press it to take back a mistaken confirmation. */
export function ConfirmedPaymentRow({ settlement }: { settlement: Settlement }): ReactNode {
  const { t } = useTranslation('expense');
  const { mutate } = usePaymentMutation(settlement);

  async function disputePayment(): Promise<void> {
    if (!(await confirmDispute())) return;
    mutate({ status: 'disputed' }, { onError: showErrorToast });
  }

  return (
    <ListRow
      icon={CircleCheck}
      title={describePayment(settlement)}
      subtitle={t('settleUp.confirmedOn', { date: formatDate(settlement.updatedAt) })}
      detail={<AmountText>{formatMoney(settlement.amountMinor, settlement.currency)}</AmountText>}
      onPress={settlement.allowedStatuses.includes('disputed') ? disputePayment : undefined}
    />
  );
}
