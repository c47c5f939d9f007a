import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { InviteRow } from '../../db/tables/invites.ts';
import { ConflictError, IdConflictError, NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { emitEventUpdate, requireOrganiser, requireParticipant } from '../access/index.ts';
import { runWithEventLock } from '../participants/index.ts';
import {
  findInvite,
  insertInvite,
  markInviteRevoked,
  selectUnrevokedInvites,
} from './repository.ts';
import { inviteCursorSchema, type Invite, type InviteInput } from './schemas.ts';

const TOKEN_BYTE_COUNT = 16;

function serializeInvite(context: ServerContext, invite: InviteRow, event: EventRow): Invite {
  const url = new URL(`/join/${invite.token}`, context.config.PUBLIC_URL).href;
  return { ...invite, url, expiresAt: event.endAt };
}

export async function createInvite(
  context: ServerContext,
  callerId: string,
  eventId: string,
  { id }: InviteInput,
): Promise<Invite> {
  const { event } = await requireOrganiser(context, eventId, callerId, 'manageInvites');
  // A joinable draft would be a paid event that runs without a verified owner.
  if (event.status === 'draft') {
    throw new ConflictError('event_not_published', 'an event with status draft has no invites');
  }

  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const newInvite = await insertInvite(context.db, { id, eventId, authorId: callerId, token });
  if (newInvite) emitEventUpdate(context, eventId, 'invites');

  const invite = newInvite ?? (await findInvite(context.db, id));
  if (invite?.eventId !== eventId || invite.authorId !== callerId) throw new IdConflictError(id);
  return serializeInvite(context, invite, event);
}

export async function listInvites(
  context: ServerContext,
  callerId: string,
  eventId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Invite>> {
  const { event } = await requireParticipant(context, eventId, callerId);
  const sortKey = decodeCursor(cursor, inviteCursorSchema);
  const rows = await selectUnrevokedInvites(context.db, eventId, limit + 1, sortKey);
  const items = rows.map((row) => serializeInvite(context, row, event));
  return buildPage(items, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

export function revokeInvite(
  context: ServerContext,
  callerId: string,
  eventId: string,
  inviteId: string,
): Promise<void> {
  return runWithEventLock(context, eventId, async (context) => {
    await requireOrganiser(context, eventId, callerId, 'manageInvites');
    const invite = await findInvite(context.db, inviteId);
    if (invite?.eventId !== eventId) throw new NotFoundError('invite', inviteId);

    await markInviteRevoked(context.db, inviteId);
    emitEventUpdate(context, eventId, 'invites');
  });
}
