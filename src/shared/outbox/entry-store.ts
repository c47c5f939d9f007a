import { createStore, type StoreApi } from 'zustand/vanilla';

import { readItemsWithPrefix, type KeyValueStorage } from '../lib/storage';
import type { OutboxEntry } from './types';

const STORAGE_KEY_PREFIX = 'outbox:v1:';

/** The outbox's entries, oldest first. Each one is persisted under its own storage key. */
export interface EntryStore {
  state: StoreApi<{ entries: OutboxEntry[] }>;
  getEntries(): OutboxEntry[];
  loadEntries(): Promise<void>;
  addEntry(fields: Pick<OutboxEntry, 'kind' | 'queue' | 'payload' | 'isSilent'>): Promise<void>;
  updateEntries(entryIds: number[], changes: Partial<OutboxEntry>): Promise<void>;
  removeEntries(entryIds: number[]): Promise<void>;
}

export function createEntryStore(storage: KeyValueStorage): EntryStore {
  const state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }));
  const getEntries = (): OutboxEntry[] => state.getState().entries;
  let lastEntryId = 0;
  let lastAction: Promise<unknown> = Promise.resolve();

  /** Runs storage actions one at a time, so that entries appear in the order of the calls. */
  function runInOrder(action: () => Promise<void>): Promise<void> {
    const result = lastAction.then(action);
    lastAction = result.catch(() => undefined);
    return result;
  }

  function writeEntry(entry: OutboxEntry): Promise<void> {
    return storage.setItem(STORAGE_KEY_PREFIX + entry.id, JSON.stringify(entry));
  }

  return {
    state,
    getEntries,

    loadEntries: () =>
      runInOrder(async () => {
        const items = await readItemsWithPrefix(storage, STORAGE_KEY_PREFIX);
        const entries = items
          .map(([, json]): OutboxEntry => JSON.parse(json))
          .sort((first, second) => first.id - second.id);
        lastEntryId = Math.max(lastEntryId, entries.at(-1)?.id ?? 0);
        state.setState({ entries });
      }),

    addEntry: (fields) =>
      runInOrder(async () => {
        lastEntryId = Math.max(Date.now(), lastEntryId + 1);
        const entry: OutboxEntry = {
          ...fields,
          id: lastEntryId,
          createdAt: new Date().toISOString(),
          status: 'pending',
          failureCount: 0,
        };
        await writeEntry(entry);
        state.setState({ entries: [...getEntries(), entry] });
      }),

    updateEntries: (entryIds, changes) =>
      runInOrder(async () => {
        const ids = new Set(entryIds);
        const entries = getEntries().map((entry) =>
          ids.has(entry.id) ? { ...entry, ...changes } : entry,
        );
        await Promise.all(entries.filter((entry) => ids.has(entry.id)).map(writeEntry));
        state.setState({ entries });
      }),

    removeEntries: (entryIds) =>
      runInOrder(async () => {
        const ids = new Set(entryIds);
        if (ids.size === 0) return;
        await storage.multiRemove(entryIds.map((id) => STORAGE_KEY_PREFIX + id));
        state.setState({ entries: getEntries().filter((entry) => !ids.has(entry.id)) });
      }),
  };
}
