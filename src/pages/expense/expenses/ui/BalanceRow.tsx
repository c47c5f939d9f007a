import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AmountText, getBalanceColor, type Member } from '@/entities/expense';
import type { Balance } from '@/shared/api';
import { formatSignedMoney } from '@/shared/lib/money';
import { Avatar, Text, Touchable, useIsLargeText } from '@/shared/ui';

/** The width of a tabular digit in the body style. */
const DIGIT_WIDTH = 9.8;
const MIN_BAR_PERCENT = 4;

interface BalanceRowProps {
  member: Member;
  balance: Balance;
  /** The largest absolute balance in the list. It scales the bar and the amount column. */
  maxAmountMinor: number;
  onPress(): void;
}

/** Grows from the centre: to the right for a positive `fraction`, to the left for a negative one. */
function BalanceBar({ fraction }: { fraction: number }): ReactNode {
  const widthPercent = Math.max(Math.abs(fraction) * 50, MIN_BAR_PERCENT);
  const sideClassName = fraction > 0 ? 'left-1/2 bg-primary' : 'right-1/2 bg-warning-fill';
  return (
    <View className="h-2 flex-[4] rounded-full bg-surface">
      {fraction !== 0 && (
        <View
          className={`absolute h-2 rounded-full ${sideClassName}`}
          style={{ width: `${widthPercent}%` }}
        />
      )}
    </View>
  );
}

export function BalanceRow({
  member,
  balance,
  maxAmountMinor,
  onPress,
}: BalanceRowProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { amountMinor, currency } = balance;
  const amountWidth = formatSignedMoney(maxAmountMinor, currency).length * DIGIT_WIDTH * fontScale;
  const hasRoomForBar = !isLargeText && amountWidth < windowWidth / 3.5;
  const amount = (
    <AmountText
      color={getBalanceColor(amountMinor)}
      style={hasRoomForBar && { minWidth: amountWidth, textAlign: 'right' }}
    >
      {formatSignedMoney(amountMinor, currency)}
    </AmountText>
  );

  return (
    <Touchable onPress={onPress} className="min-h-11 flex-row items-center gap-3 py-1">
      <Avatar {...member.avatar} size={32} />
      <View className="flex-[3]">
        <Text weight="semibold" numberOfLines={2}>
          {member.name}
        </Text>
        {member.caption ? (
          <Text variant="caption" color="foreground-muted">
            {member.caption}
          </Text>
        ) : null}
        {isLargeText && amount}
      </View>
      {hasRoomForBar && <BalanceBar fraction={amountMinor / Math.max(maxAmountMinor, 1)} />}
      {!isLargeText && amount}
    </Touchable>
  );
}
