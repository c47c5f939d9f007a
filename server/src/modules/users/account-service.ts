import type { ServerContext } from '../../context.ts';
import type { Database } from '../../db/connection.ts';
import { ConflictError } from '../../http/errors.ts';
import { emitAccountUpdate } from './account-updates.ts';
import {
  findUserByAddress,
  insertUserRow,
  lockUserRow,
  updateUserRow,
  upsertUserByAddress,
  type ContactField,
} from './repository.ts';
import type { User } from './schemas.ts';
import { convertToUser } from './service.ts';

// The changes that other modules make to an account. These functions check no access.

const DELETED_USER_NAME = 'Deleted member';

export async function createUser(context: ServerContext): Promise<User> {
  return convertToUser(await insertUserRow(context.db));
}

/** `address` must be normalised, and the caller must have proved that they control it. */
export async function findOrCreateUser(
  context: ServerContext,
  field: ContactField,
  address: string,
): Promise<User> {
  return convertToUser(await upsertUserByAddress(context.db, field, address));
}

/** Serialises the transactions that change one account. */
export async function lockUser(context: ServerContext, userId: string): Promise<User> {
  return convertToUser(await lockUserRow(context.db, userId));
}

export async function setUserAddress(
  context: ServerContext,
  userId: string,
  field: ContactField,
  address: string | null,
): Promise<void> {
  const owner = address === null ? undefined : await findUserByAddress(context.db, field, address);
  if (owner && owner.id !== userId) {
    throw new ConflictError(`${field}_in_use`, 'address belongs to another account');
  }
  await updateUserRow(context.db, userId, { [field]: address });
  emitAccountUpdate(context, userId);
}

export async function setVerificationStatus(
  context: ServerContext,
  userId: string,
  verification: User['verification'],
): Promise<void> {
  await updateUserRow(context.db, userId, { verification });
  emitAccountUpdate(context, userId);
}

/** Returns false if no account has `address`. */
export async function setStaffStatus(
  db: Database,
  field: ContactField,
  address: string,
  isStaff: boolean,
): Promise<boolean> {
  const user = await findUserByAddress(db, field, address);
  if (user) await updateUserRow(db, user.id, { isStaff });
  return user !== undefined;
}

/** Keeps the row, because the ledger and the chats refer to its id. */
export async function anonymizeUser(context: ServerContext, userId: string): Promise<void> {
  await updateUserRow(context.db, userId, {
    displayName: DELETED_USER_NAME,
    avatarKey: null,
    homeCity: null,
    homePlace: null,
    phone: null,
    email: null,
    verification: 'none',
    isStaff: false,
    notificationSettings: {},
    deletedAt: new Date().toISOString(),
  });
}
