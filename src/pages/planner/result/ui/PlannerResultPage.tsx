import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  draftPlan,
  TRANSIENT_QUERY_OPTIONS,
  type AssistantAnswers,
  type AssistantRequest,
} from '@/shared/api';
import { getErrorMessage } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import {
  EmptyState,
  Header,
  ListSkeleton,
  LoadingState,
  Screen,
  Skeleton,
  Text,
} from '@/shared/ui';

import { mergeAnswers } from '../model/answers';
import { convertDraft, convertSummary } from '../model/event-draft';
import { DraftScreen } from './DraftScreen';
import { QuestionsScreen } from './QuestionsScreen';
import { RequestBubble } from './RequestBubble';

export function PlannerResultPage({ navigation, route }: PageProps<'PlannerResult'>): ReactNode {
  const { t } = useTranslation(['planner', 'common']);
  const { request, understood } = route.params;
  const {
    data: response,
    error,
    refetch,
  } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['draftPlan', request],
    queryFn: ({ signal }) => draftPlan(request, { signal }),
    networkMode: 'always',
    // A reconnect must not replace the questions or the draft that the user is reading.
    staleTime: 'static',
  });

  function addAnswers(answers: AssistantAnswers): AssistantRequest {
    return { ...request, answers: mergeAnswers(request.answers ?? {}, answers) };
  }

  if (response?.kind === 'questions') {
    return (
      <QuestionsScreen
        text={request.text}
        questions={response.questions}
        summary={response.understood}
        onSubmit={(answers) =>
          navigation.push('PlannerResult', {
            request: addAnswers(answers),
            understood: convertSummary(response.understood, answers),
          })
        }
      />
    );
  }

  if (response?.kind === 'draft') {
    const eventDraft = convertDraft(response.draft);
    return (
      <DraftScreen
        draft={response.draft}
        onAdjust={(changes) =>
          navigation.setParams({ request: addAnswers(changes), understood: eventDraft })
        }
        onUse={() => navigation.navigate('EventForm', { draft: eventDraft })}
      />
    );
  }

  return (
    <Screen isScrollable header={<Header title={t('title')} />}>
      <RequestBubble text={request.text} />
      {error ? (
        <EmptyState
          illustration="map"
          title={t('failure.title')}
          message={t('failure.message', { reason: getErrorMessage(error) })}
          action={{
            label: t('failure.edit'),
            onPress: () => navigation.navigate('EventForm', { draft: understood }),
          }}
          secondaryAction={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      ) : (
        <LoadingState>
          <View className="gap-4">
            <Text color="foreground-muted">{t('loading')}</Text>
            <Skeleton height={220} shape="card" />
            <ListSkeleton rowCount={3} />
          </View>
        </LoadingState>
      )}
    </Screen>
  );
}
