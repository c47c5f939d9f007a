import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ValidationError } from '../../http/errors.ts';
import { parseInput } from '../../http/validation.ts';
import { createGuest } from '../guests/index.ts';
import { displayNameSchema } from '../users/index.ts';
import { listMembers } from './repository.ts';
import { memberMappingSchema, NEW_GUEST } from './schemas.ts';
import { truncateText } from './truncate-text.ts';

/** Returns, for each member column, a different participant's user id or NEW_GUEST. */
export async function parseMapping(
  context: ServerContext,
  eventId: string,
  mappingText: string,
  columnCount: number,
): Promise<string[]> {
  const { members } = parseInput(memberMappingSchema, { members: mappingText.split(',') });
  const mappedIds = members.filter((member) => member !== NEW_GUEST);
  const matches = (await listMembers(context.db, eventId)).filter(({ userId }) =>
    mappedIds.includes(userId),
  );
  if (members.length !== columnCount || matches.length !== mappedIds.length) {
    throw new ValidationError(
      'import_mapping_invalid',
      `members must have ${columnCount} items, each "${NEW_GUEST}" or a different participant`,
    );
  }
  return members;
}

/** Creates the guests that `mapping` asks for, and returns the user of each member column. */
export async function createMappedGuests(
  context: ServerContext,
  event: EventRow,
  names: string[],
  mapping: string[],
): Promise<string[]> {
  const userIds = [...mapping];
  for (const [index, name] of names.entries()) {
    if (mapping[index] !== NEW_GUEST) continue;
    const id = randomUUID();
    const displayName = parseInput(
      displayNameSchema,
      truncateText(name, displayNameSchema.maxLength ?? name.length),
    );
    await createGuest(context, event, { id, displayName });
    userIds[index] = id;
  }
  return userIds;
}
