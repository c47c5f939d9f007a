import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceSearchResult } from '@/shared/api';
import {
  EmptyState,
  ErrorState,
  ListRow,
  ListSkeleton,
  LoadingState,
  SheetList,
  Text,
} from '@/shared/ui';

import { formatResultArea } from '../model/search-result-text';
import { usePlaceSearch, type SearchCenter } from '../model/use-place-search';

interface PlaceResultsProps {
  /** Must not be blank. */
  query: string;
  near: SearchCenter;
  onSelect(result: PlaceSearchResult): void;
}

export function PlaceResults({ query, near, onSelect }: PlaceResultsProps): ReactNode {
  const { t } = useTranslation('place');
  const search = usePlaceSearch(query, near);
  // A paused search still holds the results of the previous query.
  const results = search.isPaused ? [] : (search.data?.items ?? []);

  function renderEmptyState(): ReactElement {
    if (search.isFetching) {
      return (
        <LoadingState>
          <ListSkeleton rowCount={5} />
        </LoadingState>
      );
    }
    if (search.isPaused) {
      return (
        <EmptyState
          isCompact
          illustration="offline"
          title={t('search.offlineTitle')}
          message={t('search.offlineMessage')}
        />
      );
    }
    if (search.error) {
      return (
        <ErrorState
          isCompact
          title={t('search.errorTitle')}
          error={search.error}
          onRetry={() => void search.refetch()}
        />
      );
    }
    return (
      <EmptyState
        isCompact
        illustration="search"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  function renderResult(result: PlaceSearchResult): ReactElement {
    const area = formatResultArea(result, results);
    return (
      <ListRow
        icon={MapPin}
        title={result.label}
        subtitle={area}
        aria-label={`${result.label}, ${area}`}
        hasChevron={false}
        onPress={() => onSelect(result)}
      />
    );
  }

  return (
    <SheetList
      data={results}
      keyExtractor={({ label }, index) => `${index}:${label}`}
      renderItem={({ item }) => renderResult(item)}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        results.length > 0 ? (
          <Text variant="caption" color="foreground-muted" className="pt-4 text-center">
            {t('search.attribution')}
          </Text>
        ) : null
      }
    />
  );
}
