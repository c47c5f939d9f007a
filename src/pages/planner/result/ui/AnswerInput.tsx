import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceField } from '@/features/pick-place';
import {
  requestSchemas,
  type AssistantAnswers,
  type AssistantQuestion,
  type AssistantSummary,
} from '@/shared/api';
import { getToday } from '@/shared/lib/dates';
import { DateTimeField, ListRow, Stepper, TextField } from '@/shared/ui';

import { getInitialDayCount, isJourney, MAX_DAY_COUNT } from '../model/answers';

const MAX_GROUP_SIZE = requestSchemas.draftPlanBodyAnswersGroupSizeMax;

function parseGroupSize(text: string): number | undefined {
  const groupSize = Number.parseInt(text, 10);
  return groupSize >= 1 ? Math.min(groupSize, MAX_GROUP_SIZE) : undefined;
}

interface AnswerInputProps {
  question: Pick<AssistantQuestion, 'field' | 'subject' | 'minDayCount'>;
  summary: Pick<AssistantSummary, 'type' | 'origin'>;
  answers: AssistantAnswers;
  onChange(answers: AssistantAnswers): void;
}

/** The free input for one field of the answers. */
export function AnswerInput({
  question: { field, subject, minDayCount },
  summary,
  answers,
  onChange,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation('planner');
  const label = t(`inputs.${field}`);

  switch (field) {
    case 'startDate':
      return (
        <DateTimeField
          mode="date"
          label={label}
          minimumDate={getToday()}
          value={answers.startDate ?? null}
          onChange={(startDate) => onChange({ startDate })}
        />
      );
    case 'origin':
      return (
        <PlaceField
          label={isJourney(summary.type) ? label : t('inputs.venue')}
          value={answers.origin}
          onChange={(origin) => onChange({ origin })}
        />
      );
    case 'destination':
      return (
        <PlaceField
          label={label}
          near={summary.origin}
          value={answers.destination}
          onChange={(destination) => onChange({ destination })}
        />
      );
    case 'via':
      return (
        <PlaceField
          label={label}
          near={summary.origin}
          value={answers.via?.at(-1)?.place}
          onChange={(place) => onChange({ via: [{ subject: subject ?? place.label, place }] })}
        />
      );
    case 'dayCount': {
      const title = summary.type === 'workshop' ? t('inputs.sessionCount') : label;
      const value = answers.dayCount ?? getInitialDayCount(minDayCount);
      return (
        <ListRow
          title={title}
          trailing={
            <Stepper
              label={title}
              min={1}
              max={MAX_DAY_COUNT}
              value={value}
              onChange={(dayCount) => onChange({ dayCount })}
            />
          }
        />
      );
    }
    case 'groupSize':
      return (
        <TextField
          icon={Users}
          inputMode="numeric"
          enterKeyHint="done"
          label={label}
          placeholder={t('inputs.groupSizeLimit', { count: MAX_GROUP_SIZE })}
          value={answers.groupSize?.toString() ?? ''}
          onChangeText={(text) => onChange({ groupSize: parseGroupSize(text) })}
        />
      );
  }
}
