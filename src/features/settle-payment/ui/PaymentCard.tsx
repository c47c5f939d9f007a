import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, describeMember } from '@/entities/expense';
import type { SettlementStatus } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Avatar, Badge, Card, Icon, Text, useIsLargeText, type Tone } from '@/shared/ui';

import { describePayment, getPaymentKey, type Payment } from '../model/payment';
import { PaymentActions } from './PaymentActions';

const MAX_AMOUNT_LENGTH_BESIDE_AVATARS = 10;
const TONES_BY_STATUS: Record<SettlementStatus, Tone> = {
  proposed: 'neutral',
  paid: 'warning',
  confirmed: 'primary',
  disputed: 'danger',
};

export function PaymentCard({
  payment,
  caption,
}: {
  payment: Payment;
  caption?: string;
}): ReactNode {
  const { t } = useTranslation('expense');
  const isLargeText = useIsLargeText();
  const { status } = payment;
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const hasRoomForAvatars = !isLargeText && amount.length <= MAX_AMOUNT_LENGTH_BESIDE_AVATARS;

  return (
    <Card className="mb-2.5 gap-2">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <Text variant="label" color="foreground-muted">
            {describePayment(payment)}
          </Text>
          <AmountText variant="title">{amount}</AmountText>
        </View>
        {hasRoomForAvatars && (
          <View className="flex-row items-center gap-1">
            <Avatar {...describeMember(payment.sender).avatar} size={32} />
            <Icon icon={ArrowRight} size={16} color="foreground-subtle" />
            <Avatar {...describeMember(payment.recipient).avatar} size={32} />
          </View>
        )}
      </View>
      {status && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Badge label={t(`settleUp.statuses.${status}`)} tone={TONES_BY_STATUS[status]} />
          {caption ? (
            <Text variant="caption" color="foreground-muted" className="shrink">
              {caption}
            </Text>
          ) : null}
        </View>
      )}
      {/* The list recycles cards, and the key keeps one payment's state from reaching another. */}
      {payment.allowedStatuses.length > 0 && (
        <PaymentActions key={getPaymentKey(payment)} payment={payment} />
      )}
    </Card>
  );
}
