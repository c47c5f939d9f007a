import type { FetchStatus } from '@tanstack/react-query';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch(): unknown;
}

type QueriesByName = Record<string, QueryResult<unknown>>;
type DataByName<Queries extends QueriesByName> = {
  [Name in keyof Queries]: NonNullable<Queries[Name]['data']>;
};

/** Joins queries into one result for `QueryState`. It has data when all of them do. */
export function combineQueries<Queries extends QueriesByName>(
  queriesByName: Queries,
): QueryResult<DataByName<Queries>> {
  const entries = Object.entries(queriesByName);
  const queries = entries.map(([, query]) => query);
  const incompleteQuery = queries.find((query) => query.data === undefined);

  return {
    data: incompleteQuery
      ? undefined
      : (Object.fromEntries(
          entries.map(([name, query]) => [name, query.data]),
        ) as DataByName<Queries>),
    error: queries.find((query) => query.error)?.error,
    fetchStatus: incompleteQuery?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
