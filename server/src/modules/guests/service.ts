import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { IdConflictError, NotFoundError } from '../../http/errors.ts';
import { requireOrganiser } from '../access/index.ts';
import { addParticipant, requireNotDraft, runWithEventLock } from '../participants/index.ts';
import { findGuest, insertGuest } from './repository.ts';
import type { GuestInput } from './schemas.ts';

const TOKEN_BYTE_COUNT = 16;

/** Checks no access. Call it inside `runWithEventLock`. */
export async function createGuest(
  context: ServerContext,
  event: EventRow,
  input: GuestInput,
): Promise<void> {
  const claimToken = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const isInserted = await insertGuest(context.db, { ...input, eventId: event.id, claimToken });
  if (!isInserted) throw new IdConflictError(input.id);
  await addParticipant(context, event, { userId: input.id, role: 'guest' });
}

export function addGuest(
  context: ServerContext,
  callerId: string,
  eventId: string,
  input: GuestInput,
): Promise<void> {
  return runWithEventLock(context, eventId, async (context) => {
    const { event } = await requireOrganiser(context, eventId, callerId, 'manageParticipants');
    const isReplay = (await findGuest(context.db, eventId, input.id)) !== undefined;
    if (!isReplay) await createGuest(context, event, input);
  });
}

export async function getClaimLink(
  context: ServerContext,
  callerId: string,
  eventId: string,
  guestId: string,
): Promise<{ url: string }> {
  const { event } = await requireOrganiser(context, eventId, callerId, 'manageParticipants');
  requireNotDraft(event);
  const guest = await findGuest(context.db, eventId, guestId);
  if (!guest || guest.claimedById) throw new NotFoundError('guest', guestId);
  return { url: new URL(`/claim/${guest.claimToken}`, context.config.PUBLIC_URL).href };
}
