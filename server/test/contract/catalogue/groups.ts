import { randomUUID } from 'node:crypto';

import { ANY_PROFILE, ORGANISER_ONLY, PARTICIPANTS } from '../access-rows.ts';
import type { Example, ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';

/** Creates the organiser's group of the callers who take part in the event. */
export async function createGroup({ organiser, coOrganiser, member }: Fixture): Promise<string> {
  const id = randomUUID();
  const memberIds = [coOrganiser.id, member.id];
  await organiser.sendRequest('POST', '/groups', { id, name: 'Hikers', memberIds });
  return id;
}

async function prepareGroup(fixture: Fixture): Promise<ExampleInput> {
  return { params: { id: await createGroup(fixture) } };
}

export const groupExamples: Example[] = [
  { operationId: 'listContacts', access: ANY_PROFILE },
  {
    operationId: 'createGroup',
    // Each member must share an event with the owner.
    access: { ...ANY_PROFILE, nonParticipant: 422, removedMember: 422, staff: 422 },
    prepareInput: ({ otherMember }) => ({
      body: { id: randomUUID(), name: 'Hikers', memberIds: [otherMember.id] },
    }),
  },
  {
    operationId: 'listGroups',
    access: ANY_PROFILE,
    async prepareInput(fixture) {
      await createGroup(fixture);
      return {};
    },
  },
  { operationId: 'getGroup', access: PARTICIPANTS, prepareInput: prepareGroup },
  {
    operationId: 'updateGroup',
    access: ORGANISER_ONLY,
    unscopedIds: ['body.removedMemberIds.0'],
    prepareInput: async (fixture) => ({
      ...(await prepareGroup(fixture)),
      body: {
        name: 'Climbers',
        addedMemberIds: [fixture.otherMember.id],
        removedMemberIds: [fixture.member.id],
      },
    }),
  },
  { operationId: 'deleteGroup', access: ORGANISER_ONLY, prepareInput: prepareGroup },
  { operationId: 'leaveGroup', access: PARTICIPANTS, prepareInput: prepareGroup },
];
