import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswers, AssistantDraft, AssistantQuestion } from '@/shared/api';
import { Button, Chip, SwitchRow } from '@/shared/ui';

import { describeOption, isJourney } from '../model/answers';
import { AnswerInput } from './AnswerInput';

interface AdjustFormProps {
  draft: AssistantDraft;
  /** Receives only the changed answers, so that the assistant still decides the others. */
  onSubmit(changes: AssistantAnswers): void;
}

export function AdjustForm({ draft, onSubmit }: AdjustFormProps): ReactNode {
  const { t } = useTranslation('planner');
  const [changes, setChanges] = useState<AssistantAnswers>({});
  const { origin, destination, groupSize, isRoundTrip, days, alternatives } = draft;
  const answers = {
    origin,
    destination,
    groupSize,
    isRoundTrip,
    startDate: days[0]?.date,
    dayCount: days.length,
    ...changes,
  };

  function addChanges(newChanges: AssistantAnswers): void {
    setChanges((previous) => ({ ...previous, ...newChanges }));
  }

  function renderInput(field: AssistantQuestion['field']): ReactNode {
    return (
      <AnswerInput question={{ field }} summary={draft} answers={answers} onChange={addChanges} />
    );
  }

  return (
    <View className="gap-3">
      {renderInput('origin')}
      {isJourney(draft.type) && renderInput('destination')}
      {alternatives.length > 0 && !changes.origin && (
        <View
          role="radiogroup"
          aria-label={t('adjust.alternatives')}
          className="flex-row flex-wrap gap-x-2"
        >
          {alternatives.map((option, optionIndex) => (
            <Chip
              key={optionIndex}
              label={describeOption({ answers: option.answers })}
              isSelected={option.answers.destination === answers.destination}
              onPress={() => addChanges(option.answers)}
            />
          ))}
        </View>
      )}
      {renderInput('startDate')}
      <View>
        {renderInput('dayCount')}
        {renderInput('groupSize')}
        {answers.isRoundTrip !== undefined && (
          <SwitchRow
            label={t('inputs.isRoundTrip')}
            value={answers.isRoundTrip}
            onChange={(value) => addChanges({ isRoundTrip: value })}
          />
        )}
      </View>
      <Button label={t('adjust.submit')} onPress={() => onSubmit(changes)} />
    </View>
  );
}
