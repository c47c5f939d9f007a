import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../context.ts';
import type { EventRow } from '../../db/tables/events.ts';
import { ValidationError } from '../../http/errors.ts';
import { parseInput } from '../../http/validation.ts';
import { createGuest } from '../guests/index.ts';
import { displayNameSchema } from '../users/index.ts';
import { listMembers } from './repository.ts';
import { memberMappingSchema, NEW_GUEST } from './schemas.ts';

/** Returns the user of each member column, and creates the guests that `mapping` asks for. */
export async function resolveMembers(
  context: ServerContext,
  event: EventRow,
  names: string[],
  mapping: string,
): Promise<string[]> {
  const { members } = parseInput(memberMappingSchema, { members: mapping.split(',') });
  const mappedIds = members.filter((member) => member !== NEW_GUEST);
  const matches = (await listMembers(context.db, event.id)).filter(({ userId }) =>
    mappedIds.includes(userId),
  );
  if (members.length !== names.length || matches.length !== mappedIds.length) {
    throw new ValidationError(
      'import_mapping_invalid',
      `members must have ${names.length} items, each "${NEW_GUEST}" or a different participant`,
    );
  }

  for (const [index, name] of names.entries()) {
    if (members[index] !== NEW_GUEST) continue;
    const id = randomUUID();
    const displayName = parseInput(
      displayNameSchema,
      name.slice(0, displayNameSchema.maxLength ?? undefined),
    );
    await createGuest(context, event, { id, displayName });
    members[index] = id;
  }
  return members;
}
