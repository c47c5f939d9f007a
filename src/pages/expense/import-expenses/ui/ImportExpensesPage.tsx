import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useParticipants } from '@/entities/participant';
import { getErrorMessage } from '@/shared/i18n';
import type { PageProps } from '@/shared/navigation';
import {
  Banner,
  BottomBar,
  Button,
  EmptyState,
  Header,
  ListSkeleton,
  QueryState,
  Screen,
} from '@/shared/ui';

import { pickAndPreviewFile } from '../model/import-requests';
import { ImportReview } from './ImportReview';

export function ImportExpensesPage({ route }: PageProps<'ImportExpenses'>): ReactNode {
  const { t } = useTranslation('expense');
  const { eventId } = route.params;
  const participantsQuery = useParticipants(eventId);
  const {
    data: file,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: pickAndPreviewFile });
  const participants = participantsQuery.data;

  if (file && participants) {
    return (
      <ImportReview
        eventId={eventId}
        file={file}
        participants={participants}
        onChangeFile={reset}
      />
    );
  }
  return (
    <Screen
      isScrollable
      header={<Header title={t('import.title')} />}
      footer={
        participants && (
          <BottomBar>
            {error && <Banner tone="danger" message={getErrorMessage(error)} />}
            <Button
              label={t('import.chooseFile')}
              isLoading={isPending}
              onPress={() => mutate(eventId)}
            />
          </BottomBar>
        )
      }
    >
      <QueryState query={participantsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <EmptyState
            illustration="expenses"
            title={t('import.introTitle')}
            message={t('import.introMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
