import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountText, type Member } from '@/entities/expense';
import { requestSchemas, type SplitMode } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatAmountInput, formatMoney, parseAmount } from '@/shared/lib/money';
import { Avatar, Checkbox, ListRow, Stepper, Text, TextInput, useIsLargeText } from '@/shared/ui';

import type { SplitInput } from '../model/form-values';

const AVATAR_SIZE = 36;

interface SplitRowProps {
  member: Member;
  input: SplitInput;
  /** Undefined if the member is not part of the split. */
  shareMinor: number | undefined;
  currency: string;
  onChange(changes: Partial<SplitInput>): void;
}

function formatShare(shareMinor: number | undefined, currency: string): string {
  if (shareMinor === undefined) return i18n.t('expense:split.notIncluded');
  return formatMoney(shareMinor, currency);
}

function EqualSplitRow({
  member,
  input,
  shareMinor,
  currency,
  onChange,
}: SplitRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const isLargeText = useIsLargeText();
  const share = formatShare(shareMinor, currency);

  return (
    <Checkbox
      label={t('split.row', { name: member.name, share })}
      isChecked={input.isIncluded}
      onChange={(isIncluded) => onChange({ isIncluded })}
      className="py-2.5"
    >
      {!isLargeText && <Avatar {...member.avatar} size={AVATAR_SIZE} />}
      <View
        className={isLargeText ? 'flex-1' : 'flex-1 flex-row items-center justify-between gap-3'}
      >
        <Text weight="semibold" className="shrink">
          {member.name}
        </Text>
        {input.isIncluded ? (
          <AmountText color={shareMinor ? 'foreground' : 'foreground-muted'}>{share}</AmountText>
        ) : (
          <Text variant="label" color="foreground-muted">
            {share}
          </Text>
        )}
      </View>
    </Checkbox>
  );
}

function ExactSplitRow({ member, input, currency, onChange }: SplitRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const isLargeText = useIsLargeText();
  const { error } = parseAmount(input.amountText, currency);
  const isInvalid = error !== undefined && error.code !== 'amount_empty';
  const amountField = (
    <TextInput
      aria-label={t('split.amountFor', { name: member.name })}
      inputMode="decimal"
      weight="semibold"
      placeholder={formatAmountInput(0, currency)}
      value={input.amountText}
      onChangeText={(amountText) => onChange({ amountText })}
      className={`min-h-11 rounded-control border bg-card px-3 py-0 ${isLargeText ? 'w-full' : '-my-1 w-2/5'} ${isInvalid ? 'border-danger' : 'border-border-strong'}`}
      style={{ textAlign: 'right' }}
    />
  );

  return (
    <ListRow
      leading={<Avatar {...member.avatar} size={AVATAR_SIZE} />}
      title={member.name}
      detail={isLargeText && amountField}
      trailing={!isLargeText && amountField}
    />
  );
}

function SharesSplitRow({
  member,
  input,
  shareMinor,
  currency,
  onChange,
}: SplitRowProps): ReactNode {
  const { t } = useTranslation('expense');

  return (
    <ListRow
      leading={<Avatar {...member.avatar} size={AVATAR_SIZE} />}
      title={member.name}
      subtitle={formatShare(shareMinor, currency)}
      detail={
        <Stepper
          label={t('split.sharesFor', { name: member.name })}
          value={input.isIncluded ? input.shareCount : 0}
          max={requestSchemas.createExpenseBodySplitsItemShareCountMax}
          onChange={(count) => onChange({ isIncluded: count > 0, shareCount: Math.max(count, 1) })}
        />
      }
    />
  );
}

export const SPLIT_ROWS_BY_MODE: Record<SplitMode, ComponentType<SplitRowProps>> = {
  equal: EqualSplitRow,
  exact: ExactSplitRow,
  shares: SharesSplitRow,
};
