import { describe, expect, it } from 'vitest';

import { createTestEvent, joinTestEvent } from '../../../test/support/test-event.ts';
import {
  getParticipantPath,
  getTestParticipant,
  listSystemPayloads,
  putRole,
} from '../../../test/support/test-participants.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer();

function postOwnershipTransfer(caller, event, user) {
  return caller.api.post(`${getParticipantPath(event, user)}/handover`);
}

function postReadmission(caller, event, user) {
  return caller.api.post(`${getParticipantPath(event, user)}/readmit`);
}

async function createEventWithCoOrganiser(overrides) {
  const { event, organiser, members } = await createTestEvent(server, {
    memberCount: 2,
    ...overrides,
  });
  await putRole(organiser, event, members[0], 'coOrganiser').expect(204);
  return { event, organiser, coOrganiser: members[0], member: members[1] };
}

describe('a co-organiser', () => {
  it('edits details', async () => {
    const { event, coOrganiser } = await createEventWithCoOrganiser();

    const { body } = await coOrganiser.api
      .patch(`/events/${event.id}`)
      .send({ title: 'Dolomites' });

    expect(body).toMatchObject({ title: 'Dolomites', role: 'coOrganiser' });
  });

  it('invites people', async () => {
    const { event, coOrganiser } = await createEventWithCoOrganiser();
    const invitee = await createTestUser(server);

    await joinTestEvent(event, coOrganiser, invitee);

    expect((await getTestParticipant(invitee, event, invitee)).status).toBe('active');
  });

  it('cannot delete, cancel, change roles or hand over', async () => {
    const { event, coOrganiser, member } = await createEventWithCoOrganiser();

    const responses = await Promise.all([
      coOrganiser.api.delete(`/events/${event.id}`),
      coOrganiser.api.patch(`/events/${event.id}`).send({ status: 'cancelled' }),
      putRole(coOrganiser, event, member, 'coOrganiser'),
      postOwnershipTransfer(coOrganiser, event, coOrganiser),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403, 403]);
  });

  it('is announced once in the chat', async () => {
    const { event, organiser, coOrganiser } = await createEventWithCoOrganiser();

    await putRole(organiser, event, coOrganiser, 'coOrganiser').expect(204);

    const payloads = await listSystemPayloads(organiser, event);
    expect(payloads.filter(({ userId }) => userId)).toEqual([
      { type: 'participantPromoted', userId: coOrganiser.id },
    ]);
  });

  it('is demoted to familyMember in a family event', async () => {
    const { event, organiser, coOrganiser } = await createEventWithCoOrganiser({ type: 'family' });

    await putRole(organiser, event, coOrganiser, 'member').expect(204);

    expect((await getTestParticipant(organiser, event, coOrganiser)).role).toBe('familyMember');
  });
});

describe('an ownership transfer', () => {
  it('changes the owner, and makes the previous one a co-organiser', async () => {
    const { event, organiser, members } = await createTestEvent(server);

    await postOwnershipTransfer(organiser, event, members[0]).expect(204);

    const { body } = await organiser.api.get(`/events/${event.id}`).expect(200);
    expect(body).toMatchObject({ ownerId: members[0].id, role: 'coOrganiser' });
  });

  it('leaves one organiser when two transfers race', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });

    await Promise.all(members.map((member) => postOwnershipTransfer(organiser, event, member)));

    const { body } = await organiser.api.get(`/events/${event.id}/participants`).expect(200);
    expect(body.items.map((item) => item.role).sort()).toEqual([
      'coOrganiser',
      'member',
      'organiser',
    ]);
  });

  it.each([
    { verification: 'none', expectedStatus: 403 },
    { verification: 'verified', expectedStatus: 204 },
  ])(
    'of a paid event returns $expectedStatus if verification is $verification',
    async ({ verification, expectedStatus }) => {
      const { event, organiser } = await createTestEvent(server, {
        memberCount: 0,
        isPaid: true,
        priceMinor: 5000,
      });
      const successor = await createTestUser(server, { verification });
      await joinTestEvent(event, organiser, successor);

      const response = await postOwnershipTransfer(organiser, event, successor);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 409 for a placeholder', async () => {
    const { event, organiser } = await createTestEvent(server, { memberCount: 0 });
    const guest = { id: crypto.randomUUID(), displayName: 'Guest' };
    await organiser.api.post(`/events/${event.id}/guests`).send(guest).expect(204);

    const { body } = await postOwnershipTransfer(organiser, event, guest).expect(409);

    expect(body.code).toBe('participant_has_no_account');
  });

  it('is required before the organiser leaves or steps down', async () => {
    const { event, organiser } = await createTestEvent(server);

    const responses = await Promise.all([
      organiser.api.delete(getParticipantPath(event, organiser)),
      putRole(organiser, event, organiser, 'member'),
    ]);

    expect(responses.map(({ body }) => body.code)).toEqual([
      'handover_required',
      'handover_required',
    ]);
  });
});

describe('returning to an event', () => {
  it('lets a co-organiser who left rejoin by a link, as a member', async () => {
    const { event, organiser, coOrganiser } = await createEventWithCoOrganiser();
    await coOrganiser.api.delete(getParticipantPath(event, coOrganiser)).expect(204);

    await joinTestEvent(event, organiser, coOrganiser);

    const participant = await getTestParticipant(organiser, event, coOrganiser);
    expect(participant).toMatchObject({ status: 'active', role: 'member', joinIndex: 1 });
  });

  it('restores access when an organiser readmits a removed person', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await organiser.api.delete(getParticipantPath(event, members[0])).expect(204);

    await postReadmission(organiser, event, members[0]).expect(204);

    expect((await members[0].api.get(`/events/${event.id}`)).status).toBe(200);
  });

  it('refuses to readmit someone who left', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await members[0].api.delete(getParticipantPath(event, members[0])).expect(204);

    const { body } = await postReadmission(organiser, event, members[0]).expect(409);

    expect(body.code).toBe('participant_has_left');
  });

  it('refuses to readmit someone to a full event', async () => {
    const { event, organiser, members } = await createTestEvent(server, { capacity: 2 });
    await organiser.api.delete(getParticipantPath(event, members[0])).expect(204);
    await joinTestEvent(event, organiser, await createTestUser(server));

    const { body } = await postReadmission(organiser, event, members[0]).expect(409);

    expect(body.code).toBe('event_full');
  });
});
