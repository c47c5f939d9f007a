import type { ServerContext } from '../../context.ts';
import type { GroupRow } from '../../db/tables/groups.ts';
import { runTransaction } from '../../db/transaction.ts';
import {
  ForbiddenError,
  IdConflictError,
  NotFoundError,
  ValidationError,
} from '../../http/errors.ts';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.ts';
import { getAvatarUrl } from '../users/index.ts';
import { areAllContacts, selectContacts, type ContactRow } from './contact-repository.ts';
import {
  deleteGroupRow,
  deleteMembers,
  findGroupOfMember,
  insertGroup,
  insertMembers,
  lockGroup,
  saveGroupName,
  selectGroups,
  selectMembers,
} from './repository.ts';
import {
  MAX_MEMBER_COUNT,
  nameCursorSchema,
  type Contact,
  type Group,
  type GroupChanges,
  type GroupInput,
  type GroupListItem,
} from './schemas.ts';

function serializeContact({ avatarKey, ...contact }: ContactRow): Contact {
  return { ...contact, avatarUrl: getAvatarUrl(avatarKey) };
}

export async function requireGroupMember(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<GroupRow> {
  const group = await findGroupOfMember(context.db, groupId, userId);
  if (!group) throw new NotFoundError('group', groupId);
  return group;
}

async function requireOwner(
  context: ServerContext,
  groupId: string,
  userId: string,
): Promise<void> {
  const group = await requireGroupMember(context, groupId, userId);
  if (group.ownerId !== userId) {
    throw new ForbiddenError('permission_denied', 'only the owner can change a group');
  }
}

async function requireContacts(
  context: ServerContext,
  ownerId: string,
  userIds: string[],
): Promise<void> {
  const otherIds = userIds.filter((userId) => userId !== ownerId);
  if (!(await areAllContacts(context.db, ownerId, otherIds))) {
    throw new ValidationError(
      'member_not_contact',
      'each member must share an event with the owner',
    );
  }
}

export async function listContacts(
  context: ServerContext,
  callerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<Contact>> {
  const sortKey = decodeCursor(cursor, nameCursorSchema);
  const rows = await selectContacts(context.db, callerId, limit + 1, sortKey);
  return buildPage(rows.map(serializeContact), limit, ({ displayName, userId }) => ({
    name: displayName,
    id: userId,
  }));
}

export async function listGroups(
  context: ServerContext,
  callerId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<GroupListItem>> {
  const sortKey = decodeCursor(cursor, nameCursorSchema);
  const rows = await selectGroups(context.db, callerId, limit + 1, sortKey);
  const items = rows.map(({ group, memberCount, memberPreviews }) => ({
    ...group,
    memberCount,
    memberPreviews: memberPreviews.map(serializeContact),
  }));
  return buildPage(items, limit, ({ name, id }) => ({ name, id }));
}

export async function getGroup(
  context: ServerContext,
  callerId: string,
  groupId: string,
): Promise<Group> {
  const group = await requireGroupMember(context, groupId, callerId);
  const members = await selectMembers(context.db, groupId);
  return { ...group, members: members.map(serializeContact) };
}

export function createGroup(
  context: ServerContext,
  callerId: string,
  { id, name, memberIds }: GroupInput,
): Promise<Group> {
  return runTransaction(context, async (context) => {
    const isInserted = await insertGroup(context.db, { id, name, ownerId: callerId });
    if (isInserted) {
      await requireContacts(context, callerId, memberIds);
      await insertMembers(context.db, id, [callerId, ...memberIds]);
    } else {
      const storedGroup = await findGroupOfMember(context.db, id, callerId);
      if (storedGroup?.ownerId !== callerId) throw new IdConflictError(id);
    }
    return getGroup(context, callerId, id);
  });
}

export function updateGroup(
  context: ServerContext,
  callerId: string,
  groupId: string,
  { name, addedMemberIds = [], removedMemberIds = [] }: GroupChanges,
): Promise<Group> {
  return runTransaction(context, async (context) => {
    await lockGroup(context.db, groupId);
    await requireOwner(context, groupId, callerId);
    await requireContacts(context, callerId, addedMemberIds);

    if (name) await saveGroupName(context.db, groupId, name);
    const removableIds = removedMemberIds.filter((userId) => userId !== callerId);
    await deleteMembers(context.db, groupId, removableIds);
    await insertMembers(context.db, groupId, addedMemberIds);

    const group = await getGroup(context, callerId, groupId);
    if (group.members.length > MAX_MEMBER_COUNT) {
      throw new ValidationError('group_too_large', `the limit is ${MAX_MEMBER_COUNT} members`, {
        limit: MAX_MEMBER_COUNT,
      });
    }
    return group;
  });
}

export async function deleteGroup(
  context: ServerContext,
  callerId: string,
  groupId: string,
): Promise<void> {
  await requireOwner(context, groupId, callerId);
  await deleteGroupRow(context.db, groupId);
}

/** A group is its owner's list, so it is deleted when the owner leaves. */
export async function leaveGroup(
  context: ServerContext,
  callerId: string,
  groupId: string,
): Promise<void> {
  const group = await requireGroupMember(context, groupId, callerId);
  if (group.ownerId === callerId) await deleteGroupRow(context.db, groupId);
  else await deleteMembers(context.db, groupId, [callerId]);
}
