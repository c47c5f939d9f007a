import { getCalendarDate } from '../../dates.ts';
import type { Database } from '../../db/connection.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { RowKind } from './category-names.ts';
import { readStoredRecords, type StoredRecord } from './repository.ts';

/** An expense or a confirmed settlement in the layout of a CSV row. */
export interface LedgerRow {
  date: string;
  /** Empty for a payment. */
  title: string;
  kind: RowKind;
  costMinor: number;
  currency: string;
  /** What each person paid minus what they owe, the payer first. */
  netAmountsByUserId: Map<string, number>;
}

function convertToLedgerRow(record: StoredRecord, timezone: string): LedgerRow {
  const { title, kind, costMinor, currency, confirmedAt } = record;
  const netAmountsByUserId = new Map([[record.payerId, costMinor]]);
  for (const { userId, amountMinor } of record.splits) {
    netAmountsByUserId.set(userId, (netAmountsByUserId.get(userId) ?? 0) - amountMinor);
  }
  const date = confirmedAt ? getCalendarDate(confirmedAt, timezone) : record.date;
  return { date, title, kind, costMinor, currency, netAmountsByUserId };
}

/** Yields the event's expenses and confirmed settlements in batches. Needs a transaction. */
export async function* readLedgerRows(db: Database, event: EventRow): AsyncGenerator<LedgerRow[]> {
  for await (const records of readStoredRecords(db, event.id)) {
    yield records.map((record) => convertToLedgerRow(record, event.timezone));
  }
}
