import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswers, AssistantQuestion, AssistantSummary } from '@/shared/api';
import { Card, Chip, Text } from '@/shared/ui';

import { describeOption, isJourney } from '../model/answers';
import { AnswerInput } from './AnswerInput';

interface QuestionCardProps {
  question: AssistantQuestion;
  summary: AssistantSummary;
  answers: AssistantAnswers | undefined;
  hasError: boolean;
  onChange(answers: AssistantAnswers | undefined): void;
}

export function QuestionCard({
  question,
  summary,
  answers,
  hasError,
  onChange,
}: QuestionCardProps): ReactNode {
  const { t } = useTranslation('planner');
  const { field, reason, subject, minDayCount, options } = question;
  const topic = field === 'origin' && !isJourney(summary.type) ? 'venue' : field;
  const title = t(`questions.${topic}_${reason}`, {
    defaultValue: t(`questions.${topic}`),
    subject,
    minDayCount,
  });
  const isOptional = field === 'groupSize';

  return (
    <Card className="gap-2">
      <Text role="heading" variant="control">
        {title}
      </Text>
      {(options.length > 0 || isOptional) && (
        <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-x-2">
          {options.map((option, optionIndex) => (
            <Chip
              key={optionIndex}
              label={describeOption(option)}
              icon={option.isHome ? House : undefined}
              isSelected={option.answers === answers}
              onPress={() => onChange(option.answers)}
            />
          ))}
          {isOptional && (
            <Chip
              label={t('options.skip')}
              isSelected={!answers?.groupSize}
              onPress={() => onChange(undefined)}
            />
          )}
        </View>
      )}

      <AnswerInput
        question={question}
        summary={summary}
        answers={answers ?? {}}
        onChange={onChange}
      />
      {hasError && (
        <Text role="alert" variant="label" color="danger">
          {t('questions.required')}
        </Text>
      )}
    </Card>
  );
}
