import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/entities/expense';
import { requestSchemas, type SplitMode } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatAmountInput, formatMoney, parseAmount } from '@/shared/lib/money';
import { Avatar, Checkbox, ListRow, Stepper, Text, TextInput } from '@/shared/ui';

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
  const share = formatShare(shareMinor, currency);

  return (
    <Checkbox
      label={t('split.row', { name: member.name, share })}
      isChecked={input.isIncluded}
      onChange={(isIncluded) => onChange({ isIncluded })}
      className="py-2.5"
    >
      <Avatar {...member.avatar} size={AVATAR_SIZE} />
      <Text weight="semibold" className="flex-1">
        {member.name}
      </Text>
      {input.isIncluded ? (
        <Text weight="semibold" isTabular color={shareMinor ? 'foreground' : 'foreground-muted'}>
          {share}
        </Text>
      ) : (
        <Text variant="label" color="foreground-muted">
          {share}
        </Text>
      )}
    </Checkbox>
  );
}

function ExactSplitRow({ member, input, currency, onChange }: SplitRowProps): ReactNode {
  const { t } = useTranslation('expense');
  const { error } = parseAmount(input.amountText, currency);
  const isInvalid = error !== undefined && error.code !== 'amount_empty';

  return (
    <ListRow
      leading={<Avatar {...member.avatar} size={AVATAR_SIZE} />}
      title={member.name}
      trailing={
        <TextInput
          aria-label={t('split.amountFor', { name: member.name })}
          inputMode="decimal"
          weight="semibold"
          placeholder={formatAmountInput(0, currency)}
          value={input.amountText}
          onChangeText={(amountText) => onChange({ amountText })}
          className={`-my-1 min-h-11 w-2/5 rounded-control border bg-card px-3 py-0 ${isInvalid ? 'border-danger' : 'border-border-strong'}`}
          style={{ textAlign: 'right' }}
        />
      }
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
      trailing={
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
