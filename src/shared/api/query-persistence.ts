import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { readItemsWithPrefix } from '../lib/storage';
import { hasErrorStatus } from './api-error';

const STORAGE_KEY_PREFIX = 'query:v1:';
const WRITE_DELAY_MS = 250;
/** Android cannot read a value above 2 MB, and a character takes up to 3 bytes. */
const MAX_QUERY_LENGTH = 600_000;
const MAX_TOTAL_LENGTH = 5_000_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      isTransient?: boolean;
      /** Returns the part of the data to store, for a query that can exceed MAX_QUERY_LENGTH. */
      trimForStorage?(data: unknown): unknown;
    };
  }
}

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/**
 * Restores the stored queries into `queryClient`, then stores each query under its own key when
 * it changes. Resolves to a function that completes the pending writes and stops storing.
 */
export async function startQueryPersistence(
  queryClient: QueryClient,
): Promise<() => Promise<void>> {
  /** In write order, so that the first key is the least recently written. */
  const lengthsByStorageKey = new Map<string, number>();
  const writeTimers = new Map<Query, ReturnType<typeof setTimeout>>();

  async function restoreQueries(): Promise<void> {
    const items = await readItemsWithPrefix(AsyncStorage, STORAGE_KEY_PREFIX);
    const storedQueries = items
      .map(([key, json]) => ({ key, length: json.length, ...(JSON.parse(json) as StoredQuery) }))
      .sort((first, second) => first.updatedAt - second.updatedAt);
    for (const { key, length, queryKey, data, updatedAt } of storedQueries) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
      lengthsByStorageKey.set(key, length);
    }
    await queryClient.invalidateQueries({ refetchType: 'none' });
  }

  async function removeItem(storageKey: string): Promise<void> {
    if (lengthsByStorageKey.delete(storageKey)) await AsyncStorage.removeItem(storageKey);
  }

  async function evictOldestItems(): Promise<void> {
    let totalLength = [...lengthsByStorageKey.values()].reduce((sum, length) => sum + length, 0);
    const evictedKeys: string[] = [];
    for (const [storageKey, length] of lengthsByStorageKey) {
      if (totalLength <= MAX_TOTAL_LENGTH) break;
      totalLength -= length;
      evictedKeys.push(storageKey);
    }
    await Promise.all(evictedKeys.map(removeItem));
  }

  async function writeQuery(query: Query): Promise<void> {
    const { queryKey, queryHash, state, meta } = query;
    const storageKey = STORAGE_KEY_PREFIX + queryHash;
    const isRemoved = queryClient.getQueryCache().get(queryHash) !== query;
    // 404 also means that the user lost access, so the stored copy must not outlive it.
    if (isRemoved || state.data === undefined || hasErrorStatus(state.error, 404)) {
      return removeItem(storageKey);
    }

    const data = meta?.trimForStorage?.(state.data) ?? state.data;
    const storedQuery: StoredQuery = { queryKey, data, updatedAt: state.dataUpdatedAt };
    const json = JSON.stringify(storedQuery);
    if (json.length > MAX_QUERY_LENGTH) return;

    lengthsByStorageKey.delete(storageKey);
    lengthsByStorageKey.set(storageKey, json.length);
    await AsyncStorage.setItem(storageKey, json);
    await evictOldestItems();
  }

  function scheduleWrite(query: Query): void {
    if (query.meta?.isTransient || writeTimers.has(query)) return;
    const timer = setTimeout(() => {
      writeTimers.delete(query);
      writeQuery(query).catch((error) => console.warn('failed to store a query', error));
    }, WRITE_DELAY_MS);
    writeTimers.set(query, timer);
  }

  await restoreQueries();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const isSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (isSettled || event.type === 'removed') scheduleWrite(event.query);
  });

  return async () => {
    unsubscribe();
    writeTimers.forEach(clearTimeout);
    await Promise.all([...writeTimers.keys()].map(writeQuery));
  };
}
