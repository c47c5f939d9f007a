import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSchemas, type EventType } from '@/shared/api';
import { ListRow, Stepper, TextField } from '@/shared/ui';

import { MAX_DAY_COUNT } from '../model/answers';

const MAX_GROUP_SIZE = requestSchemas.draftPlanBodyAnswersGroupSizeMax;

function parseGroupSize(text: string): number | undefined {
  const groupSize = Number.parseInt(text, 10);
  return groupSize >= 1 ? Math.min(groupSize, MAX_GROUP_SIZE) : undefined;
}

interface DayCountRowProps {
  type: EventType;
  value: number;
  onChange(dayCount: number): void;
}

export function DayCountRow({ type, ...stepperProps }: DayCountRowProps): ReactNode {
  const { t } = useTranslation('planner');
  const title = t(type === 'workshop' ? 'inputs.sessionCount' : 'inputs.dayCount');
  return (
    <ListRow
      title={title}
      detail={<Stepper {...stepperProps} label={title} min={1} max={MAX_DAY_COUNT} />}
    />
  );
}

interface GroupSizeFieldProps {
  isLabelHidden?: boolean;
  value: number | undefined;
  onChange(groupSize: number | undefined): void;
}

export function GroupSizeField({ isLabelHidden, value, onChange }: GroupSizeFieldProps): ReactNode {
  const { t } = useTranslation('planner');
  return (
    <TextField
      icon={Users}
      inputMode="numeric"
      enterKeyHint="done"
      isLabelHidden={isLabelHidden}
      label={t('inputs.groupSize')}
      placeholder={t('inputs.groupSizeLimit', { count: MAX_GROUP_SIZE })}
      value={value?.toString() ?? ''}
      onChangeText={(text) => onChange(parseGroupSize(text))}
    />
  );
}
