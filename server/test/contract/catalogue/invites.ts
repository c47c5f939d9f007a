import { randomUUID } from 'node:crypto';

import { createBenchEvent } from '../../../bench/support/bench-client.ts';
import {
  ANY_PROFILE,
  ANYONE,
  ORGANISER_ONLY,
  ORGANISERS,
  PARTICIPANTS,
  type AccessRow,
} from '../access-rows.ts';
import { getEventInput, type Example, type ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { createGroup } from './groups.ts';

/** A removed person cannot rejoin by any link. */
const LINK_USERS: AccessRow = { ...ANY_PROFILE, removedMember: 403 };

function createInvite({ organiser, event }: Fixture): Promise<{ id: string; token: string }> {
  return organiser.sendRequest('POST', `/events/${event.id}/invites`, { id: randomUUID() });
}

async function prepareInviteToken(fixture: Fixture): Promise<ExampleInput> {
  const { token } = await createInvite(fixture);
  return { params: { token } };
}

async function addGuest({ organiser, event }: Fixture): Promise<string> {
  const id = randomUUID();
  await organiser.sendRequest('POST', `/events/${event.id}/guests`, { id, displayName: 'Oma' });
  return id;
}

async function prepareClaimToken(fixture: Fixture): Promise<ExampleInput> {
  const path = `/events/${fixture.event.id}/guests/${await addGuest(fixture)}/claim-link`;
  const { url } = await fixture.organiser.sendRequest<{ url: string }>('GET', path);
  return { params: { token: url.split('/').at(-1) } };
}

export const inviteExamples: Example[] = [
  {
    operationId: 'createInvite',
    access: ORGANISERS,
    prepareInput: async (fixture) => ({
      params: { id: fixture.event.id },
      body: { id: randomUUID(), targetGroupId: await createGroup(fixture) },
    }),
  },
  {
    operationId: 'listInvites',
    // A member can share an active link.
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      await createInvite(fixture);
      return getEventInput(fixture);
    },
  },
  {
    operationId: 'revokeInvite',
    access: ORGANISERS,
    async prepareInput(fixture) {
      const { id: inviteId } = await createInvite(fixture);
      return { params: { id: fixture.event.id, inviteId } };
    },
  },
  { operationId: 'previewInvite', access: ANYONE, prepareInput: prepareInviteToken },
  { operationId: 'getJoinPage', access: ANYONE, prepareInput: prepareInviteToken },
  {
    operationId: 'acceptInvite',
    access: LINK_USERS,
    callerName: 'nonParticipant',
    consumesFixture: true,
    prepareInput: prepareInviteToken,
  },
  {
    operationId: 'listReceivedInvites',
    access: ANY_PROFILE,
    callerName: 'member',
    async prepareInput(fixture) {
      const { id: eventId } = await createBenchEvent(fixture.organiser, []);
      const body = { id: randomUUID(), targetGroupId: await createGroup(fixture) };
      await fixture.organiser.sendRequest('POST', `/events/${eventId}/invites`, body);
      return {};
    },
  },
  { operationId: 'getAppleAssociation', access: ANYONE },
  { operationId: 'getAndroidAssetLinks', access: ANYONE },
  {
    operationId: 'addGuest',
    access: ORGANISER_ONLY,
    prepareInput: ({ event }) => ({
      params: { id: event.id },
      body: { id: randomUUID(), displayName: 'Oma' },
    }),
  },
  {
    operationId: 'getClaimLink',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({
      params: { id: fixture.event.id, userId: await addGuest(fixture) },
    }),
  },
  { operationId: 'getClaimPage', access: ANYONE, prepareInput: prepareClaimToken },
  { operationId: 'previewClaim', access: ANY_PROFILE, prepareInput: prepareClaimToken },
  {
    operationId: 'acceptClaim',
    access: LINK_USERS,
    callerName: 'member',
    prepareInput: prepareClaimToken,
  },
];
