import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../src/context.ts';
import { groupMembers, groups } from '../../src/db/tables/groups.ts';
import { invites } from '../../src/db/tables/invites.ts';
import demo from './demo.json' with { type: 'json' };

export async function seedGroups({ db }: ServerContext): Promise<void> {
  const { mira, jonas, priya, leo, sofia } = demo.users;

  async function insertGroup(name: string, ownerId: string, memberIds: string[]): Promise<string> {
    const groupId = randomUUID();
    await db.insert(groups).values({ id: groupId, name, ownerId });
    await db
      .insert(groupMembers)
      .values([ownerId, ...memberIds].map((userId) => ({ groupId, userId })));
    return groupId;
  }

  await insertGroup('Flatmates', jonas.id, [mira.id, priya.id]);
  const hikersId = await insertGroup('Hut hikers', mira.id, [jonas.id, priya.id, leo.id, sofia.id]);
  // Sofia is not in the road trip, so this invite appears on her Events tab.
  await db.insert(invites).values({
    id: randomUUID(),
    eventId: demo.events.roadTrip.id,
    authorId: mira.id,
    targetGroupId: hikersId,
    token: 'demo-group',
  });
}
