import type { KeyValueStorage } from '../lib/storage';
import { createEntryStore, type EntryStore } from './entry-store';
import { createSender } from './sender';
import type { OutboxEntry, OutboxOperation } from './types';

interface OutboxDependencies {
  storage: KeyValueStorage;
  /** False without a session or a connection. Call `flush` when it becomes true. */
  canSend(): boolean;
}

export interface Outbox {
  state: EntryStore['state'];
  /** Loads the stored entries and starts sending them with `operations`. */
  start(operations: OutboxOperation[]): Promise<void>;
  stop(): void;
  /** Resolves when the entry is stored, which is before it is sent. */
  enqueue<Payload>(operation: OutboxOperation<Payload>, payload: NoInfer<Payload>): Promise<void>;
  listEntries<Payload>(operation: OutboxOperation<Payload>): OutboxEntry<Payload>[];
  /** Skips every delay, and resolves when no request is in flight. */
  flush(): Promise<void>;
  /** Gives a failed or rejected entry a new set of retries. */
  retryEntry(entryId: number): Promise<void>;
  /** Removes the entries, and aborts their requests if they are in flight. */
  discardEntries(entryIds: number[]): Promise<void>;
}

export function filterEntries<Payload>(
  entries: OutboxEntry[],
  operation: OutboxOperation<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry): entry is OutboxEntry<Payload> => entry.kind === operation.kind);
}

export function createOutbox({ storage, canSend }: OutboxDependencies): Outbox {
  const store = createEntryStore(storage);
  const sender = createSender(store, canSend);

  return {
    state: store.state,
    stop: sender.stop,
    flush: sender.flush,
    listEntries: (operation) => filterEntries(store.getEntries(), operation),
    async start(operations) {
      await store.loadEntries();
      sender.start(operations);
    },
    async enqueue(operation, payload) {
      const { kind, isSilent, sendDelayMs } = operation;
      const queue = operation.getQueue(payload);
      await store.addEntry({ kind, queue, payload, isSilent });
      if (sendDelayMs) sender.scheduleQueue(queue, sendDelayMs);
      else sender.sendDueEntries();
    },
    async retryEntry(entryId) {
      await store.updateEntries([entryId], {
        status: 'pending',
        failureCount: 0,
        error: undefined,
      });
      void sender.flush();
    },
    async discardEntries(entryIds) {
      await store.removeEntries(entryIds);
      entryIds.forEach(sender.abortEntry);
      void sender.flush();
    },
  };
}
