import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MemberLookup } from '@/entities/expense';
import { SplitMode } from '@/shared/api';
import { SectionHeader, SegmentedControl } from '@/shared/ui';

import { useExpenseField } from '../model/form-context';
import type { SplitInput } from '../model/form-values';
import { useSplitPreview } from '../model/use-split-preview';
import { SPLIT_ROWS_BY_MODE } from './split-rows';

export function SplitSection({ getMember }: { getMember: MemberLookup }): ReactNode {
  const { t } = useTranslation('expense');
  const { onChange: setSplitMode } = useExpenseField('splitMode');
  const { onChange: setSplitInputs } = useExpenseField('splitInputs');
  const { currency, splitMode, splitInputs, splits } = useSplitPreview();

  const SplitRow = SPLIT_ROWS_BY_MODE[splitMode];
  const sharesByUserId = new Map(splits.map((split) => [split.userId, split.amountMinor]));
  const isEveryoneIncluded = splitInputs.every((input) => input.isIncluded);
  const toggleAllAction = {
    label: t(isEveryoneIncluded ? 'split.selectNone' : 'split.selectAll'),
    onPress: () =>
      setSplitInputs(splitInputs.map((input) => ({ ...input, isIncluded: !isEveryoneIncluded }))),
  };

  function updateInput(userId: string, changes: Partial<SplitInput>): void {
    setSplitInputs(
      splitInputs.map((input) => (input.userId === userId ? { ...input, ...changes } : input)),
    );
  }

  return (
    <View className="gap-2.5 pt-1">
      <SectionHeader
        title={t('split.title')}
        action={splitMode === 'equal' ? toggleAllAction : undefined}
      />
      <SegmentedControl
        label={t('split.title')}
        options={Object.values(SplitMode).map((value) => ({
          value,
          label: t(`split.modes.${value}`),
        }))}
        value={splitMode}
        onChange={setSplitMode}
      />
      <View>
        {splitInputs.map((input) => (
          <SplitRow
            key={input.userId}
            member={getMember(input.userId)}
            input={input}
            shareMinor={sharesByUserId.get(input.userId)}
            currency={currency}
            onChange={(changes) => updateInput(input.userId, changes)}
          />
        ))}
      </View>
    </View>
  );
}
