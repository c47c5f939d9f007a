export { outbox, useOutboxEntries, useOutboxEntryCount } from './app-outbox';
export type { OutboxEntry, OutboxOperation, OutboxStatus } from './types';
