import type { ErrorBody } from '../api';

/**
 * - `pending`: not sent yet.
 * - `failed`: out of quick retries. It shows "Tap to retry" and is retried slowly.
 * - `rejected`: refused by the server. It stays until the user retries or discards it.
 */
export type OutboxStatus = 'pending' | 'failed' | 'rejected';

/** A write that the server has not acknowledged. It is stored as JSON. */
export interface OutboxEntry<Payload = unknown> {
  /** Unique and increasing, so it also orders the entries. */
  id: number;
  kind: string;
  queue: string;
  payload: Payload;
  isSilent?: boolean;
  createdAt: string;
  status: OutboxStatus;
  failureCount: number;
  error?: ErrorBody;
}

interface BaseOperation<Payload> {
  /** Stored with each entry, so renaming it needs a migration. */
  kind: string;
  /** Entries of one queue are sent in order. Queues are independent. */
  getQueue(payload: Payload): string;
  /** Sent before every other queue, and retried quickly without limit. */
  isUrgent?: boolean;
  /** Bookkeeping, such as a read marker, that is not counted as an unsent change. */
  isSilent?: boolean;
  /** How long the queue collects entries before it sends them. `flush` skips the delay. */
  sendDelayMs?: number;
}

interface SingleOperation<Payload> extends BaseOperation<Payload> {
  /** Sends the request and then updates the query cache. The entry is removed afterwards. */
  send(payload: Payload, signal: AbortSignal): Promise<void>;
}

interface BatchOperation<Payload> extends BaseOperation<Payload> {
  /** Picks the entries for one request from the consecutive entries of this kind, oldest first. */
  selectBatch(entries: OutboxEntry<Payload>[]): OutboxEntry<Payload>[];
  sendBatch(payloads: Payload[], signal: AbortSignal): Promise<void>;
}

/** How one kind of write is delivered. Its request must be idempotent. */
export type OutboxOperation<Payload = unknown> = SingleOperation<Payload> | BatchOperation<Payload>;
