import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceField } from '@/features/pick-place';
import type { AssistantAnswers, AssistantDraft } from '@/shared/api';
import { getToday } from '@/shared/lib/dates';
import { Button, Chip, DateTimeField, SwitchRow } from '@/shared/ui';

import { describeOption, getTopic, isJourney } from '../model/answers';
import { DayCountRow, GroupSizeField } from './CountInputs';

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

  return (
    <View className="gap-3">
      <PlaceField
        label={t(`inputs.${getTopic('origin', draft.type)}`)}
        value={answers.origin}
        onChange={(place) => addChanges({ origin: place })}
      />
      {isJourney(draft.type) && (
        <PlaceField
          label={t('inputs.destination')}
          near={answers.origin}
          value={answers.destination}
          onChange={(place) => addChanges({ destination: place })}
        />
      )}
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
      <DateTimeField
        mode="date"
        label={t('inputs.startDate')}
        minimumDate={getToday()}
        value={answers.startDate ?? null}
        onChange={(startDate) => addChanges({ startDate })}
      />
      <GroupSizeField
        value={answers.groupSize}
        onChange={(value) => addChanges({ groupSize: value })}
      />
      <View>
        <DayCountRow
          type={draft.type}
          value={answers.dayCount}
          onChange={(dayCount) => addChanges({ dayCount })}
        />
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
