import type { ServerContext } from '../../context.ts';
import { ValidationError } from '../../http/errors.ts';
import { emitEventUpdate } from '../access/index.ts';
import type { LedgerEntry } from './balances/ledger-entries.ts';
import { addToLedgerTotals } from './balances/repository.ts';
import { refreshProposals } from './settlements/proposals.ts';

/** Keeps every sum in an event below 2^53, above which a JSON number is not an exact integer. */
export const MAX_LEDGER_VOLUME_MINOR = 8 * 10 ** 15;

async function updateRunningTotals(
  context: ServerContext,
  eventId: string,
  entries: LedgerEntry[],
): Promise<{ hasProposals: boolean }> {
  const { previousVolumeMinor, hasProposals } = await addToLedgerTotals(
    context.db,
    eventId,
    entries,
  );
  const addedVolumeMinor = entries
    .filter((entry) => entry.total === 'paid' || entry.total === 'sent')
    .reduce((sum, entry) => sum + entry.amountMinor, 0);

  if (addedVolumeMinor > 0 && previousVolumeMinor + addedVolumeMinor > MAX_LEDGER_VOLUME_MINOR) {
    throw new ValidationError(
      'ledger_limit_exceeded',
      `the amounts of event ${eventId} would sum to more than ${MAX_LEDGER_VOLUME_MINOR} minor units`,
    );
  }
  return { hasProposals };
}

/**
 * The only writer of the running totals. Every change to an expense or a settlement calls it in
 * its transaction, after it has written its rows.
 */
export async function postLedgerEntries(
  context: ServerContext,
  eventId: string,
  entries: LedgerEntry[],
): Promise<void> {
  const ledger = entries.length > 0 ? await updateRunningTotals(context, eventId, entries) : null;
  if (!ledger || ledger.hasProposals) await refreshProposals(context, eventId);
  emitEventUpdate(context, eventId, 'expenses');
}
