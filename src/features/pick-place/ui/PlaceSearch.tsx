import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSearchResult } from '@/shared/api';
import { EmptyState, SearchField, SheetList } from '@/shared/ui';

import type { SearchCenter } from '../model/use-place-search';
import { PlaceResults } from './PlaceResults';

const MAX_QUERY_LENGTH = 100;

interface PlaceSearchProps {
  near: SearchCenter;
  isExact: boolean;
  /** Shown until the user types. */
  actions?: ReactElement;
  onSelect(result: PlaceSearchResult, query: string): void;
}

export function PlaceSearch({ near, isExact, actions, onSelect }: PlaceSearchProps): ReactNode {
  const { t } = useTranslation('place');
  const [query, setQuery] = useState('');

  return (
    <>
      <SearchField
        autoFocus
        autoCapitalize="words"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={query}
        onChangeText={setQuery}
        maxLength={MAX_QUERY_LENGTH}
        className="mx-4 mb-2"
      />
      {query.trim() ? (
        <PlaceResults query={query} near={near} onSelect={(result) => onSelect(result, query)} />
      ) : (
        <SheetList
          data={[]}
          renderItem={null}
          ListHeaderComponent={actions}
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="map"
              title={t(isExact ? 'search.exactPromptTitle' : 'search.promptTitle')}
              message={t(isExact ? 'search.exactPromptMessage' : 'search.promptMessage')}
            />
          }
        />
      )}
    </>
  );
}
