import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import {
  TRANSIENT_QUERY_OPTIONS,
  useSearchPlaces,
  type Place,
  type PlaceSearchPage,
} from '@/shared/api';
import { useDebouncedValue } from '@/shared/lib/use-debounced-value';

const DEBOUNCE_DELAY_MS = 200;

export type SearchCenter = Pick<Place, 'lat' | 'lng'> | null | undefined;

/** Searches once typing pauses. The previous results stay available until the next ones arrive. */
export function usePlaceSearch(
  text: string,
  near: SearchCenter,
): UseQueryResult<PlaceSearchPage, unknown> {
  const query = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);
  return useSearchPlaces<PlaceSearchPage>(
    { query, lat: near?.lat, lng: near?.lng },
    { query: { ...TRANSIENT_QUERY_OPTIONS, placeholderData: keepPreviousData } },
  );
}
