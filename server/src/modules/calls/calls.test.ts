import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestEvent } from '../../../test/support/test-event.ts';
import { getParticipantPath, listSystemPayloads } from '../../../test/support/test-participants.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { expiryJob } from './expiry-job.ts';

const server = await startTestServer();

const postMember = (user, event, id = randomUUID()) =>
  user.api.post(`/events/${event.id}/call/members`).send({ id });
const putHeartbeat = (member, isMuted = false) =>
  member.api.put(member.memberPath).send({ isMuted });

async function joinTestCall(user, event) {
  const memberId = randomUUID();
  await postMember(user, event, memberId).expect(200);
  return { ...user, memberId, memberPath: `/events/${event.id}/call/members/${memberId}` };
}

/** `starter` and `joiner` are in the call, and `nonMember` is only in the event. */
async function createTestCall() {
  const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
  const starter = await joinTestCall(organiser, event);
  const joiner = await joinTestCall(members[0], event);
  return { event, starter, joiner, nonMember: members[1] };
}

async function listMemberNames(user, event) {
  const { body } = await user.api.get(`/events/${event.id}/call`).expect(200);
  return body.call?.members.map(({ displayName }) => displayName);
}

async function listCallPayloads(user, event) {
  return (await listSystemPayloads(user, event)).filter(({ type }) => type.startsWith('call'));
}

function backdateHeartbeat(member, ageS) {
  return server.context.pool.query(
    'update call_members set heartbeat_at = now() - make_interval(secs => $2) where id = $1',
    [member.memberId, ageS],
  );
}

function backdateCall(event, ageS) {
  return server.context.pool.query(
    'update calls set started_at = now() - make_interval(secs => $2) where event_id = $1',
    [event.id, ageS],
  );
}

describe('joining', () => {
  it('sends one push to each participant except the starter', async () => {
    const { event, starter, nonMember } = await createTestCall();
    await waitForJobs(server);

    const listCallPushes = (user) =>
      server.pushGateway.listPushes(user.id).filter(({ data }) => data.type === 'call');
    expect(listCallPushes(starter)).toEqual([]);
    expect(listCallPushes(nonMember)).toMatchObject([
      {
        body: 'Organiser started a call. Tap to join.',
        data: { path: `/events/${event.id}/call` },
      },
    ]);
  });

  it('admits 8 of 9 concurrent joins to one call', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 8 });

    const responses = await Promise.all(
      [organiser, ...members].map((user) => postMember(user, event)),
    );

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['call_full']);
    expect(await listMemberNames(organiser, event)).toHaveLength(8);
    expect(await listCallPayloads(organiser, event)).toEqual([{ type: 'callStarted' }]);
  });

  it("replaces the user's earlier member", async () => {
    const { event, joiner } = await createTestCall();

    await joinTestCall(joiner, event);
    await joiner.api.delete(joiner.memberPath).expect(204);

    expect((await putHeartbeat(joiner)).body.code).toBe('call_member_replaced');
    expect(await listMemberNames(joiner, event)).toEqual(['Organiser', 'Member 1']);
  });

  it("returns 409 for another member's id", async () => {
    const { event, starter, nonMember } = await createTestCall();

    expect((await postMember(nonMember, event, starter.memberId)).body.code).toBe('id_conflict');
  });

  it('returns 404 to a non-participant', async () => {
    const { event } = await createTestCall();
    const user = await createTestUser(server);

    await postMember(user, event).expect(404);
    await user.api.get(`/events/${event.id}/call`).expect(404);
  });
});

describe('heartbeats', () => {
  it('announces a mute to the event', async () => {
    const { starter, joiner } = await createTestCall();
    const { waitForPayload } = await connectTestSocket(server, starter);

    const { body } = await putHeartbeat(joiner, true);

    await waitForPayload('event:update', ({ resource }) => resource === 'call');
    expect(body.call).toMatchObject({
      revision: 3,
      members: [{ isMuted: false }, { isMuted: true }],
    });
  });

  it('removes a member without a heartbeat for 60 s', async () => {
    const { starter, joiner } = await createTestCall();

    await backdateHeartbeat(joiner, 61);

    expect((await putHeartbeat(starter)).body.call.members).toHaveLength(1);
    expect((await putHeartbeat(joiner)).body.code).toBe('call_member_not_found');
  });

  it('ends a call whose members have all expired at its last heartbeat', async () => {
    const { event, starter, joiner } = await createTestCall();
    await backdateCall(event, 900);
    await backdateHeartbeat(starter, 600);
    await backdateHeartbeat(joiner, 300);

    await expiryJob.run(server.context, {});

    expect(await listCallPayloads(starter, event)).toContainEqual({
      type: 'callEnded',
      durationS: expect.closeTo(600, -2),
    });
  });
});

describe('leaving', () => {
  it('records the length when the last member leaves', async () => {
    const { event, starter, joiner } = await createTestCall();
    await backdateCall(event, 300);

    await starter.api.delete(starter.memberPath).expect(204);
    await joiner.api.delete(joiner.memberPath).expect(204);

    expect(await listMemberNames(starter, event)).toBeUndefined();
    expect(await listCallPayloads(starter, event)).toContainEqual({
      type: 'callEnded',
      durationS: expect.closeTo(300, -2),
    });
  });

  it('excludes a removed participant at once', async () => {
    const { event, starter, joiner } = await createTestCall();

    await starter.api.delete(getParticipantPath(event, joiner));

    expect(await listMemberNames(starter, event)).toEqual(['Organiser']);
    await putHeartbeat(joiner).expect(404);
    await postMember(joiner, event).expect(404);
  });

  it('expires a member whose session has ended', async () => {
    const { starter, joiner } = await createTestCall();

    await server.context.pool.query('delete from sessions where user_id = $1', [joiner.id]);

    expect((await putHeartbeat(starter)).body.call.members).toHaveLength(1);
  });

  it('ends the call with the deletion of its event', async () => {
    const { event, starter, joiner } = await createTestCall();

    await starter.api.delete(`/events/${event.id}`).expect(204);

    expect((await putHeartbeat(joiner)).body.code).toBe('event_not_found');
  });
});

describe('call:signal', () => {
  const REFUSAL = { error: { code: 'call_member_not_found' } };

  function buildSignal(event, sender, recipient, sdp = 'v=0') {
    return {
      eventId: event.id,
      fromMemberId: sender.memberId,
      toMemberId: recipient.memberId,
      message: { type: 'offer', offerNumber: 1, sdp },
    };
  }

  async function sendSignal(user, signal) {
    const { socket } = await connectTestSocket(server, user);
    return socket.emitWithAck('call:signal', signal);
  }

  it('reaches only its recipient', async () => {
    const { event, starter, joiner, nonMember } = await createTestCall();
    const joinerSocket = await connectTestSocket(server, joiner);
    const nonMemberSocket = await connectTestSocket(server, nonMember);
    const signal = buildSignal(event, starter, joiner);

    await sendSignal(starter, signal);
    await putHeartbeat(starter, true);
    await nonMemberSocket.waitForPayload('event:update');

    expect(await joinerSocket.waitForPayload('call:signal')).toEqual(signal);
    expect(nonMemberSocket.listPayloads('call:signal')).toEqual([]);
  });

  it("is refused from a non-participant or non-member who uses a member's id", async () => {
    const { event, starter, joiner, nonMember } = await createTestCall();
    const signal = buildSignal(event, starter, joiner);

    expect(await sendSignal(nonMember, signal)).toMatchObject(REFUSAL);
    expect(await sendSignal(await createTestUser(server), signal)).toMatchObject(REFUSAL);
  });

  it('is refused for a member of another call', async () => {
    const { event, starter } = await createTestCall();
    const otherCall = await createTestCall();

    expect(await sendSignal(starter, buildSignal(event, starter, otherCall.joiner))).toMatchObject(
      REFUSAL,
    );
  });

  it('is refused from and to a removed participant', async () => {
    const { event, starter, joiner } = await createTestCall();

    await starter.api.delete(getParticipantPath(event, joiner));

    expect(await sendSignal(joiner, buildSignal(event, joiner, starter))).toMatchObject(REFUSAL);
    expect(await sendSignal(starter, buildSignal(event, starter, joiner))).toMatchObject(REFUSAL);
  });

  it('is refused with a description over 20,000 characters', async () => {
    const { event, starter, joiner } = await createTestCall();

    const { error } = await sendSignal(
      starter,
      buildSignal(event, starter, joiner, 'a'.repeat(20_001)),
    );

    expect(error.message).toContain('sdp');
  });
});
