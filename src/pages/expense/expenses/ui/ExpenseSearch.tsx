import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberLookup } from '@/entities/expense';
import { ExpenseList, useExpenseList } from '@/features/browse-expenses';
import { requestSchemas, type Event, type Participant } from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';
import { useCurrentUserId } from '@/shared/session';
import { EmptyState, ListSkeleton, SearchField } from '@/shared/ui';

const SEARCH_DELAY_MS = 200;

export function ExpenseSearch({
  event,
  participants,
}: {
  event: Event;
  participants: Participant[];
}): ReactNode {
  const { t } = useTranslation(['expense', 'common']);
  const currentUserId = useCurrentUserId();
  const getMember = useMemberLookup(participants);
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const list = useExpenseList(event.id, search ? { search } : undefined);

  return (
    <>
      <SearchField
        label={t('list.search')}
        autoFocus
        maxLength={requestSchemas.createExpenseBodyTitleMax}
        value={text}
        onChangeText={setText}
        className="mx-4"
      />
      <ExpenseList
        list={list}
        getMember={getMember}
        subjectId={currentUserId}
        emptyState={
          list.query.isLoading ? (
            <ListSkeleton rowCount={3} className="pt-4" />
          ) : (
            <EmptyState
              isCompact
              illustration="search"
              title={t('common:states.noMatchesTitle')}
              message={t(
                list.query.isPaused ? 'list.offlineSearch' : 'common:states.noMatchesMessage',
              )}
            />
          )
        }
      />
    </>
  );
}
