import type { EntryStore } from './entry-store';
import { getFailureOutcome } from './retry-policy';
import type { OutboxEntry, OutboxOperation } from './types';

const STORAGE_RETRY_DELAY_MS = 10_000;

/** One request. A queue has at most one in flight. */
interface Delivery {
  queue: string;
  operation: OutboxOperation;
  entries: OutboxEntry[];
  abortController: AbortController;
}

export interface Sender {
  start(operations: OutboxOperation[]): void;
  /** Aborts the requests in flight. Their entries stay in the store. */
  stop(): void;
  /** Starts a request for each idle queue that is not delayed. */
  sendDueEntries(): void;
  /** Delays the queue's next request, unless it is already delayed. */
  scheduleQueue(queue: string, delayMs: number): void;
  /** Skips every delay, and resolves when no request is in flight. */
  flush(): Promise<void>;
  abortEntry(entryId: number): void;
}

function selectEntries(operation: OutboxOperation, queueEntries: OutboxEntry[]): OutboxEntry[] {
  if (!('selectBatch' in operation)) return queueEntries.slice(0, 1);
  const endIndex = queueEntries.findIndex((entry) => entry.kind !== operation.kind);
  return operation.selectBatch(endIndex === -1 ? queueEntries : queueEntries.slice(0, endIndex));
}

function sendEntries({ operation, entries, abortController }: Delivery): Promise<void> {
  const payloads = entries.map((entry) => entry.payload);
  return 'sendBatch' in operation
    ? operation.sendBatch(payloads, abortController.signal)
    : operation.send(payloads[0], abortController.signal);
}

export function createSender(store: EntryStore, canSend: () => boolean): Sender {
  const deliveries = new Map<Delivery, Promise<void>>();
  const delayTimersByQueue = new Map<string, ReturnType<typeof setTimeout>>();
  let operations: OutboxOperation[] = [];

  function listDueDeliveries(): Delivery[] {
    const entries = store.getEntries().filter((entry) => entry.status !== 'rejected');
    const busyQueues = new Set([...deliveries.keys()].map((delivery) => delivery.queue));

    return [...new Set(entries.map((entry) => entry.queue))]
      .filter((queue) => !busyQueues.has(queue) && !delayTimersByQueue.has(queue))
      .flatMap((queue) => {
        const queueEntries = entries.filter((entry) => entry.queue === queue);
        const operation = operations.find(({ kind }) => kind === queueEntries[0]?.kind);
        if (!operation) return [];
        return {
          queue,
          operation,
          entries: selectEntries(operation, queueEntries),
          abortController: new AbortController(),
        };
      });
  }

  function sendDueEntries(): void {
    if (!canSend()) return;
    const dueDeliveries = listDueDeliveries();
    dueDeliveries.filter(({ operation }) => operation.isUrgent).forEach(startDelivery);

    const isUrgentInFlight = [...deliveries.keys()].some(({ operation }) => operation.isUrgent);
    if (!isUrgentInFlight) dueDeliveries.forEach(startDelivery);
  }

  function startDelivery(delivery: Delivery): void {
    const completion = runDelivery(delivery)
      .catch((error) => {
        console.warn(`failed to store the outcome of a ${delivery.operation.kind} entry`, error);
        delayQueue(delivery.queue, STORAGE_RETRY_DELAY_MS);
      })
      .finally(() => {
        deliveries.delete(delivery);
        sendDueEntries();
      });
    deliveries.set(delivery, completion);
  }

  async function runDelivery(delivery: Delivery): Promise<void> {
    try {
      await sendEntries(delivery);
    } catch (error) {
      if (!delivery.abortController.signal.aborted) await recordFailure(delivery, error);
      return;
    }
    await store.removeEntries(delivery.entries.map((entry) => entry.id));
  }

  async function recordFailure(delivery: Delivery, error: unknown): Promise<void> {
    const { queue, operation, entries } = delivery;
    const entryIds = entries.map((entry) => entry.id);
    const failureCount = Math.min(...entries.map((entry) => entry.failureCount));
    const { changes, delayMs } = getFailureOutcome(
      error,
      failureCount,
      operation.isUrgent ?? false,
    );
    if (delayMs > 0) delayQueue(queue, delayMs);
    if (changes) await store.updateEntries(entryIds, changes);
  }

  function delayQueue(queue: string, delayMs: number): void {
    clearTimeout(delayTimersByQueue.get(queue));
    const timer = setTimeout(() => {
      delayTimersByQueue.delete(queue);
      sendDueEntries();
    }, delayMs);
    delayTimersByQueue.set(queue, timer);
  }

  function clearDelayTimers(): void {
    delayTimersByQueue.forEach(clearTimeout);
    delayTimersByQueue.clear();
  }

  return {
    sendDueEntries,
    scheduleQueue(queue, delayMs) {
      if (!delayTimersByQueue.has(queue)) delayQueue(queue, delayMs);
    },
    start(knownOperations) {
      operations = knownOperations;
      sendDueEntries();
    },
    stop() {
      operations = [];
      clearDelayTimers();
      for (const delivery of deliveries.keys()) delivery.abortController.abort();
    },
    async flush() {
      clearDelayTimers();
      sendDueEntries();
      while (deliveries.size > 0) await Promise.all(deliveries.values());
    },
    abortEntry(entryId) {
      for (const { entries, abortController } of deliveries.keys()) {
        if (entries.some((entry) => entry.id === entryId)) abortController.abort();
      }
    },
  };
}
