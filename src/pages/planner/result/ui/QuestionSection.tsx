import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type {
  AssistantAnswers,
  AssistantOption,
  AssistantQuestion,
  AssistantSummary,
} from '@/shared/api';
import { Chip, Field, IconTile, Text, useIsLargeText } from '@/shared/ui';

import { describeOption, getTopic } from '../model/answers';
import { DayCountRow, GroupSizeField } from './CountInputs';
import { DateChip, PlaceChip } from './PickerChips';

const FIELD_ICONS = {
  startDate: Calendar,
  dayCount: Sun,
  origin: MapPin,
  destination: Flag,
  via: Route,
  groupSize: Users,
};

interface AnswerProps {
  question: AssistantQuestion;
  summary: AssistantSummary;
  answers: AssistantAnswers | undefined;
  onChange(answers: AssistantAnswers | undefined): void;
}

/** The chip after a question's options, for any answer that they lack. */
function CustomAnswerChip({ question, summary, answers, onChange }: AnswerProps): ReactNode {
  const { t } = useTranslation('planner');
  const { field, subject, options } = question;
  const title = t(`inputs.${getTopic(field, summary.type)}`);
  const customAnswers = options.some((option) => option.answers === answers) ? undefined : answers;

  switch (field) {
    case 'startDate':
      return (
        <DateChip
          title={title}
          value={customAnswers?.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
      );
    case 'origin':
    case 'destination':
      return (
        <PlaceChip
          title={title}
          near={summary.origin}
          value={customAnswers?.[field]}
          onChange={(place) => onChange({ [field]: place })}
        />
      );
    case 'via':
      return (
        <PlaceChip
          title={title}
          near={summary.origin}
          value={customAnswers?.via?.at(-1)?.place}
          onChange={(place) => onChange({ via: [{ subject: subject ?? place.label, place }] })}
        />
      );
    case 'groupSize':
      return (
        <Chip label={t('options.skip')} isSelected={!answers} onPress={() => onChange(undefined)} />
      );
    case 'dayCount':
      return null;
  }
}

export function QuestionSection({
  hasError,
  ...answerProps
}: AnswerProps & { hasError: boolean }): ReactNode {
  const { t } = useTranslation('planner');
  const isLargeText = useIsLargeText();
  const { question, summary, answers, onChange } = answerProps;
  const { field, reason, subject, minDayCount, options } = question;
  const topic = getTopic(field, summary.type);
  const title = t(`questions.${topic}_${reason}`, {
    defaultValue: t(`questions.${topic}`),
    subject,
    minDayCount,
  });
  const statusTile = answers ? (
    <IconTile size={32} icon={Check} />
  ) : (
    <IconTile size={32} icon={FIELD_ICONS[field]} tone={hasError ? 'danger' : 'neutral'} />
  );

  function getOptionLabel(option: AssistantOption): string {
    const { destination } = option.answers;
    return field === 'dayCount' && destination
      ? t('options.otherDestination', { label: destination.label })
      : describeOption(option);
  }

  return (
    <Field error={hasError ? t('questions.required') : undefined} className="mb-2">
      <View className="flex-row items-center gap-2.5">
        {!isLargeText && statusTile}
        <Text role="heading" variant="control" className="flex-1">
          {title}
        </Text>
      </View>
      <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
        {options.map((option, optionIndex) => (
          <Chip
            key={optionIndex}
            label={getOptionLabel(option)}
            icon={option.isHome ? House : undefined}
            isSelected={option.answers === answers}
            onPress={() => onChange(option.answers)}
          />
        ))}
        <CustomAnswerChip {...answerProps} />
      </View>
      {field === 'dayCount' && (
        <DayCountRow
          type={summary.type}
          value={answers?.dayCount ?? summary.dayCount ?? 1}
          onChange={(dayCount) => onChange({ dayCount })}
        />
      )}
      {field === 'groupSize' && (
        <GroupSizeField
          isLabelHidden
          value={answers?.groupSize}
          onChange={(groupSize) => onChange(groupSize ? { groupSize } : undefined)}
        />
      )}
    </Field>
  );
}
