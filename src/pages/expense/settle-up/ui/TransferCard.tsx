import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberLookup } from '@/entities/expense';
import type { Transfer } from '@/shared/api';
import { formatMoney } from '@/shared/lib/money';
import { Avatar, Card, Icon, Text } from '@/shared/ui';

interface TransferCardProps {
  transfer: Transfer;
  getMember: MemberLookup;
}

export function TransferCard({ transfer, getMember }: TransferCardProps): ReactNode {
  const { t } = useTranslation('expense');
  const sender = getMember(transfer.fromId);
  const recipient = getMember(transfer.toId);

  function getDescription(): string {
    const names = { from: sender.name, to: recipient.name };
    if (sender.isCurrentUser) return t('settleUp.youPay', names);
    return t(recipient.isCurrentUser ? 'settleUp.paysYou' : 'settleUp.pays', names);
  }

  return (
    <Card className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="label" color="foreground-muted">
          {getDescription()}
        </Text>
        <Text variant="title" isTabular>
          {formatMoney(transfer.amountMinor, transfer.currency)}
        </Text>
      </View>
      <View className="flex-row items-center gap-1">
        <Avatar {...sender.avatar} size={32} />
        <Icon icon={ArrowRight} size={16} color="foreground-subtle" />
        <Avatar {...recipient.avatar} size={32} />
      </View>
    </Card>
  );
}
