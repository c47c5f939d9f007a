import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AssistantAnswers, AssistantQuestion, AssistantSummary } from '@/shared/api';
import { BottomBar, Button, Header, Icon, Screen, Text } from '@/shared/ui';

import { getInitialDayCount, mergeAnswers } from '../model/answers';
import { QuestionCard } from './QuestionCard';
import { RequestBubble } from './RequestBubble';

interface QuestionsScreenProps {
  text: string;
  questions: AssistantQuestion[];
  summary: AssistantSummary;
  onSubmit(answers: AssistantAnswers): void;
}

/** The day stepper always shows a value, so that value counts as an answer. */
function getInitialAnswers(question: AssistantQuestion): AssistantAnswers | undefined {
  if (question.field !== 'dayCount') return undefined;
  return { dayCount: getInitialDayCount(question.minDayCount) };
}

export function QuestionsScreen({
  text,
  questions,
  summary,
  onSubmit,
}: QuestionsScreenProps): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const [answersByIndex, setAnswersByIndex] = useState<Partial<Record<number, AssistantAnswers>>>(
    () => ({ ...questions.map(getInitialAnswers) }),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  function isUnanswered({ field }: AssistantQuestion, questionIndex: number): boolean {
    return field !== 'groupSize' && !answersByIndex[questionIndex];
  }

  function submitAnswers(): void {
    setIsSubmitted(true);
    if (questions.some(isUnanswered)) return;
    onSubmit(
      questions.map((_question, index) => answersByIndex[index] ?? {}).reduce(mergeAnswers, {}),
    );
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('title')} />}
      footer={
        <BottomBar>
          <Button label={t('common:actions.continue')} onPress={submitAnswers} />
        </BottomBar>
      }
    >
      <RequestBubble text={text} />
      <View className="flex-row items-center gap-2">
        <Icon icon={Sparkles} color="primary" />
        <Text role="heading" variant="section" className="flex-1">
          {t('questions.heading', { count: questions.length })}
        </Text>
      </View>
      {questions.map((question, index) => (
        <QuestionCard
          key={index}
          question={question}
          summary={summary}
          answers={answersByIndex[index]}
          hasError={isSubmitted && isUnanswered(question, index)}
          onChange={(answers) =>
            setAnswersByIndex((previous) => ({ ...previous, [index]: answers }))
          }
        />
      ))}
    </Screen>
  );
}
