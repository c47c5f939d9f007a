import { randomUUID } from 'node:crypto';

import { PARTICIPANTS } from '../access-rows.ts';
import type { Example, ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';

/** The member is in the event's call. */
async function prepareCall({ event, member }: Fixture): Promise<ExampleInput> {
  const memberId = randomUUID();
  await member.sendRequest('POST', `/events/${event.id}/call/members`, { id: memberId });
  return { params: { id: event.id, memberId } };
}

export const callExamples: Example[] = [
  {
    operationId: 'getCurrentCall',
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      await prepareCall(fixture);
      return { params: { id: fixture.event.id } };
    },
  },
  {
    operationId: 'createCallMember',
    access: PARTICIPANTS,
    // A member id is unique only within its call.
    unscopedIds: ['body.id'],
    prepareInput: ({ event }) => ({ params: { id: event.id }, body: { id: randomUUID() } }),
  },
  {
    operationId: 'sendCallHeartbeat',
    access: { ...PARTICIPANTS, coOrganiser: 404, organiser: 404 },
    callerName: 'member',
    prepareInput: async (fixture) => ({ ...(await prepareCall(fixture)), body: { isMuted: true } }),
  },
  {
    operationId: 'deleteCallMember',
    // It has no effect unless the member is the caller's own.
    access: PARTICIPANTS,
    unscopedIds: ['params.memberId'],
    callerName: 'member',
    prepareInput: prepareCall,
  },
];
