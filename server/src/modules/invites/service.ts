import { randomBytes } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import type { Caller } from '../../http/authentication.ts';
import { IdConflictError, NotFoundError } from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import {
  emitEventUpdate,
  hasPermission,
  requireOrganiser,
  requireParticipant,
} from '../access/index.ts';
import { requireGroupMember } from '../groups/index.ts';
import { requireNotCancelled, requireNotDraft, runWithEventLock } from '../participants/index.ts';
import { notifyGroup } from './group-invites.ts';
import {
  findInvite,
  insertInvite,
  markInviteRevoked,
  selectUnrevokedInvites,
  type NamedInviteRow,
} from './repository.ts';
import { inviteCursorSchema, type Invite, type InviteInput } from './schemas.ts';

const TOKEN_BYTE_COUNT = 16;

function serializeInvite(context: ServerContext, invite: NamedInviteRow, event: EventRow): Invite {
  const url = new URL(`/join/${invite.token}`, context.config.PUBLIC_URL).href;
  return { ...invite, url, expiresAt: event.endAt };
}

export function createInvite(
  context: ServerContext,
  caller: Caller,
  eventId: string,
  { id, targetGroupId }: InviteInput,
): Promise<Invite> {
  const authorId = caller.userId;
  return runWithEventLock(context, eventId, async (context) => {
    const { event } = await requireOrganiser(context, eventId, authorId, 'manageInvites');
    const group = targetGroupId ? await requireGroupMember(context, targetGroupId, authorId) : null;
    requireNotCancelled(event);
    requireNotDraft(event);

    const fields = { id, eventId, authorId, targetGroupId: group?.id ?? null };
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const newInvite = await insertInvite(context.db, { ...fields, token });
    if (newInvite) emitEventUpdate(context, eventId, 'invites');
    if (newInvite && group) await notifyGroup(context, caller, event, { groupId: group.id, token });

    const invite = newInvite ?? (await findInvite(context.db, id));
    const isSameInvite =
      invite?.eventId === eventId &&
      invite.authorId === authorId &&
      invite.targetGroupId === fields.targetGroupId;
    if (!isSameInvite) throw new IdConflictError(id);
    return serializeInvite(context, { ...invite, targetGroupName: group?.name ?? null }, event);
  });
}

export async function listInvites(
  context: ServerContext,
  callerId: string,
  eventId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Invite>> {
  const { event, participant } = await requireParticipant(context, eventId, callerId);
  const filter = {
    eventId,
    includesGroupInvites: hasPermission(participant.role, 'manageInvites'),
  };
  const sortKey = decodeCursor(cursor, inviteCursorSchema);
  const rows = await selectUnrevokedInvites(context.db, filter, limit + 1, sortKey);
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
