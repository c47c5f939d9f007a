import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AssistantAnswers, AssistantQuestion, AssistantSummary } from '@/shared/api';
import {
  BottomBar,
  Button,
  Header,
  hideToast,
  Screen,
  SectionHeader,
  showToast,
} from '@/shared/ui';

import { mergeAnswers } from '../model/answers';
import { QuestionSection } from './QuestionSection';
import { SummaryCard } from './SummaryCard';

interface QuestionsScreenProps {
  text: string;
  questions: AssistantQuestion[];
  summary: AssistantSummary;
  onSubmit(answers: AssistantAnswers): void;
}

/** The day stepper always shows a value, so its question starts with the first option. */
function getInitialAnswers({ field, options }: AssistantQuestion): AssistantAnswers | undefined {
  return field === 'dayCount' ? options[0]?.answers : undefined;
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
  const answers = questions
    .map((_question, index) => answersByIndex[index] ?? {})
    .reduce(mergeAnswers, {});

  useEffect(() => hideToast, []);

  function isUnanswered({ field }: AssistantQuestion, questionIndex: number): boolean {
    return field !== 'groupSize' && !answersByIndex[questionIndex];
  }

  function changeAnswers(questionIndex: number, newAnswers: AssistantAnswers | undefined): void {
    hideToast();
    setAnswersByIndex((previous) => ({ ...previous, [questionIndex]: newAnswers }));
  }

  function submitAnswers(): void {
    setIsSubmitted(true);
    const unansweredCount = questions.filter(isUnanswered).length;
    // The error of a question can be outside the visible part of the screen.
    if (unansweredCount > 0) showToast(t('questions.unanswered', { count: unansweredCount }));
    else onSubmit(answers);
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
      <SummaryCard text={text} summary={{ ...summary, ...answers }} />
      <SectionHeader title={t('questions.heading', { count: questions.length })} />
      {questions.map((question, index) => (
        <QuestionSection
          key={index}
          question={question}
          summary={summary}
          answers={answersByIndex[index]}
          hasError={isSubmitted && isUnanswered(question, index)}
          onChange={(newAnswers) => changeAnswers(index, newAnswers)}
        />
      ))}
    </Screen>
  );
}
