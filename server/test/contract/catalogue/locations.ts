import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { BenchUser } from '../../../bench/support/bench-client.ts';
import { ANY_PROFILE, MEMBER_ONLY, ORGANISER_ONLY, PARTICIPANTS } from '../access-rows.ts';
import { getEventInput, type Example, type ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';

const POSITION = { lat: 47.4, lng: 10, accuracyM: 8 };

function buildSharingStart(): object {
  return { isSharing: true, mode: 'walk', at: dayjs().subtract(1, 'minute').toISOString() };
}

function buildPingBatch(): object {
  return { pings: [{ ...POSITION, mode: 'walk', at: dayjs().toISOString() }] };
}

/** The organiser shares their location, and has sent a ping. */
export async function prepareTrail(fixture: Fixture): Promise<ExampleInput> {
  const path = `/events/${fixture.event.id}`;
  await fixture.organiser.sendRequest('PUT', `${path}/location-sharing`, buildSharingStart());
  await fixture.organiser.sendRequest('POST', `${path}/pings`, buildPingBatch());
  return getEventInput(fixture);
}

export async function raiseSos({ event }: Fixture, sender: BenchUser): Promise<string> {
  const id = randomUUID();
  await sender.sendRequest('POST', `/events/${event.id}/sos`, { id, at: dayjs().toISOString() });
  return id;
}

async function prepareSos(fixture: Fixture): Promise<ExampleInput> {
  return { params: { id: await raiseSos(fixture, fixture.otherMember) } };
}

export const locationExamples: Example[] = [
  {
    operationId: 'setLocationSharing',
    access: PARTICIPANTS,
    callerName: 'member',
    prepareInput: ({ event }) => ({ params: { id: event.id }, body: buildSharingStart() }),
  },
  {
    operationId: 'recordPings',
    access: PARTICIPANTS,
    prepareInput: async (fixture) => ({ ...(await prepareTrail(fixture)), body: buildPingBatch() }),
  },
  { operationId: 'getEventLocations', access: PARTICIPANTS, prepareInput: prepareTrail },
  { operationId: 'getEventTrails', access: PARTICIPANTS, prepareInput: prepareTrail },
  {
    operationId: 'deleteOwnTrail',
    // The trail remains the removed member's own data.
    access: { ...PARTICIPANTS, removedMember: 'allowed' },
    consumesFixture: true,
    prepareInput: prepareTrail,
  },
  {
    operationId: 'raiseSos',
    access: PARTICIPANTS,
    prepareInput: ({ event }) => ({
      params: { id: event.id },
      body: { id: randomUUID(), at: dayjs().toISOString(), ...POSITION },
    }),
  },
  {
    operationId: 'updateSosPosition',
    access: MEMBER_ONLY,
    callerName: 'member',
    prepareInput: async (fixture) => ({
      params: { id: await raiseSos(fixture, fixture.member) },
      body: { ...POSITION, positionAt: dayjs().toISOString() },
    }),
  },
  { operationId: 'respondToSos', access: PARTICIPANTS, prepareInput: prepareSos },
  { operationId: 'resolveSos', access: ORGANISER_ONLY, prepareInput: prepareSos },
  {
    operationId: 'listOpenSos',
    access: ANY_PROFILE,
    async prepareInput(fixture) {
      await raiseSos(fixture, fixture.otherMember);
      return {};
    },
  },
];
