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
import { DateTimeField } from '@/shared/ui';

import { isJourney } from '../model/answers';
import { CountRow } from './CountRow';

interface AnswerInputProps {
  question: Pick<AssistantQuestion, 'field' | 'subject' | 'minDayCount'>;
  summary: Pick<AssistantSummary, 'type' | 'origin'>;
  answers: AssistantAnswers;
  onChange(answers: AssistantAnswers): void;
}

/** The free input for one field of the answers. */
export function AnswerInput({
  question: { field, subject, minDayCount = 1 },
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
    case 'dayCount':
      return (
        <CountRow
          label={summary.type === 'workshop' ? t('inputs.sessionCount') : label}
          max={requestSchemas.draftPlanBodyAnswersDayCountMax}
          value={
            answers.dayCount ??
            Math.min(minDayCount, requestSchemas.draftPlanBodyAnswersDayCountMax)
          }
          onChange={(dayCount) => onChange({ dayCount })}
        />
      );
    case 'groupSize':
      return (
        <CountRow
          label={label}
          max={requestSchemas.draftPlanBodyAnswersGroupSizeMax}
          value={answers.groupSize ?? 1}
          onChange={(groupSize) => onChange({ groupSize })}
        />
      );
  }
}
