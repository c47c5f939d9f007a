import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';
import { describe, expect, it } from 'vitest';

import { getMessagePage, postTestMessage } from '../../../test/support/chat-messages.ts';
import {
  createTestImage,
  createTestUpload,
  createTestVideo,
  trackStoredObjects,
  uploadTestImage,
} from '../../../test/support/media.ts';
import { createSocialCredential, signIn } from '../../../test/support/sign-in.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import {
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
} from '../../../test/support/test-expense.ts';
import { putPayment, putRole } from '../../../test/support/test-participants.ts';
import { startTestServer, waitForJobs } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { submitTestVerification } from '../../../test/support/verification.ts';

const server = await startTestServer();

async function deleteAccount(user) {
  await user.api.delete('/me').expect(204);
  await waitForJobs(server);
}

/** Returns those of `values` that occur anywhere in the database's tables. */
async function findStoredValues(values) {
  const { rows } = await server.context.pool.query(`
    select query_to_xml(format('select * from %I', tablename), false, false, '')::text as content
    from pg_tables where schemaname = 'public'`);
  return values.filter((value) => rows.some(({ content }) => content.includes(value)));
}

async function postPhoto(user, { id: eventId, chatId }) {
  const { key } = await uploadTestImage(user, { purpose: 'message', eventId, chatId });
  await user.api
    .post(`/chats/${chatId}/messages`)
    .send({ id: key, kind: 'media', body: '' })
    .expect(200);
}

describe('personal data', () => {
  it('leaves no name, contact detail or position in any table', async () => {
    const { event, ben } = await createTestLedger(server);
    const at = new Date().toISOString();
    const position = { lat: 47.123456, lng: 11.5 };
    await ben.api.put('/me').send({ displayName: 'Benedikt', homeCity: 'Landshut' }).expect(200);
    const credential = await createSocialCredential(server, { sub: 'google-subject' });
    await ben.api.post('/me/sign-in-methods/social').send(credential).expect(200);
    await submitTestVerification(ben, { legalName: 'Obermaier' });
    await ben.api
      .put(`/events/${event.id}/location-sharing`)
      .send({ isSharing: true, mode: 'walk', at })
      .expect(204);
    await ben.api
      .post(`/events/${event.id}/pings`)
      .send({ pings: [{ ...position, accuracyM: 5, at, mode: 'walk' }] })
      .expect(204);
    await ben.api
      .post(`/events/${event.id}/sos`)
      .send({ id: randomUUID(), at, ...position })
      .expect(200);
    const personalValues = [
      ben.email,
      'Benedikt',
      'Landshut',
      'google-subject',
      'Obermaier',
      '47.123456',
    ];
    expect(await findStoredValues(personalValues)).toEqual(personalValues);

    await deleteAccount(ben);

    expect(await findStoredValues(personalValues)).toEqual([]);
  });

  it('deletes the avatar, chat photos, receipts and the ID document from the media store', async () => {
    await waitForJobs(server);
    const listObjectSizes = trackStoredObjects(server);
    const { event, ben } = await createTestLedger(server);
    const avatar = await uploadTestImage(ben);
    await ben.api.put('/me/avatar').send({ mediaKey: avatar.key }).expect(200);
    const receipt = await uploadTestImage(ben, { purpose: 'receipt', eventId: event.id });
    await createTestExpense(event, ben, { [ben.id]: 100 }, { receiptKey: receipt.key });
    await postPhoto(ben, event);
    await submitTestVerification(ben);

    await deleteAccount(ben);

    expect(listObjectSizes()).toEqual([]);
  });

  it("erases a video's thumbnail", async () => {
    const {
      event,
      members: [member],
    } = await createTestEvent(server);
    const frameBase64 = (await createTestImage().toBuffer()).toString('base64');
    const { target } = await createTestUpload(member, {
      purpose: 'message',
      eventId: event.id,
      mime: 'video/mp4',
      video: { width: 640, height: 480, durationMs: 1000, frameBase64 },
    });
    const { body: media } = await member.api.put(target).send(createTestVideo()).expect(200);

    await deleteAccount(member);

    expect(await findStoredValues([media.thumbBase64])).toEqual([]);
  });

  it('keeps text messages, and deletes photo messages with their thumbnails', async () => {
    const { event, ana, ben } = await createTestLedger(server);
    await postTestMessage(ben, event.chatId, 'See you there');
    await postPhoto(ben, event);

    await deleteAccount(ben);

    const { items } = await getMessagePage(ana, event.chatId);
    expect(items.map(({ body }) => body)).toContain('See you there');
    expect(items.filter(({ media }) => media)).toEqual([]);
  });
});

describe('access', () => {
  it('revokes the session and disconnects its socket', async () => {
    const user = await createTestUser(server);
    const { socket } = await connectTestSocket(server, user);

    await deleteAccount(user);

    await user.api.get('/me').expect(401);
    await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  });

  it('frees the address for a new account', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    const session = await signIn(server, { channel: 'email', address: user.email });
    expect(session.user.id).not.toBe(user.id);
  });
});

describe('events', () => {
  it('keeps an anonymous member in a ledger that sums to zero', async () => {
    const { event, ana, ben, cleo } = await createTestLedger(server);
    await createTestExpense(event, ben, { [ana.id]: 3000, [ben.id]: 3000, [cleo.id]: 3000 });

    await deleteAccount(ben);

    const { body } = await ana.api.get(`/events/${event.id}/participants`);
    expect(body.items[1]).toMatchObject({ displayName: 'Deleted member', status: 'removed' });
    expect(await getBalanceAmounts(event, [ana, ben, cleo])).toEqual([-3000, 6000, -3000]);
  });

  it('refuses the organiser of a running event, and changes nothing', async () => {
    const { event, organiser } = await createTestEvent(server);

    const response = await organiser.api.delete('/me');

    expect(response).toMatchObject({
      status: 409,
      body: {
        code: 'handover_required',
        details: { events: [{ id: event.id, title: event.title }] },
      },
    });
    expect((await organiser.api.get('/me')).body.email).toBe(organiser.email);
  });

  it('hands an ended event to the first member', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await organiser.api
      .patch(`/events/${event.id}`)
      .send({ endAt: dayjs().subtract(1, 'hour').toISOString() })
      .expect(200);

    await deleteAccount(organiser);

    expect((await members[0].api.get(`/events/${event.id}`)).body.role).toBe('organiser');
  });

  it('hands an ended event to a co-organiser before an earlier member', async () => {
    const { event, organiser, members } = await createTestEvent(server, { memberCount: 2 });
    await putRole(organiser, event, members[1], 'coOrganiser').expect(204);
    await organiser.api.patch(`/events/${event.id}`).send({ status: 'ended' }).expect(200);

    await deleteAccount(organiser);

    expect((await members[1].api.get(`/events/${event.id}`)).body.role).toBe('organiser');
  });

  it('refuses the organiser of a cancelled event with a pending refund', async () => {
    const { event, organiser, members } = await createTestEvent(server, {
      isPaid: true,
      priceMinor: 5000,
    });
    await putPayment(organiser, event, members[0], 5000).expect(204);
    await organiser.api.patch(`/events/${event.id}`).send({ status: 'cancelled' }).expect(200);

    const response = await organiser.api.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'handover_required' } });
  });

  it('refuses the organiser of a running event who holds the fee of someone who left', async () => {
    const { event, organiser, members } = await createTestEvent(server, {
      isPaid: true,
      priceMinor: 5000,
    });
    await putPayment(organiser, event, members[0], 5000).expect(204);
    await members[0].api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);

    const response = await organiser.api.delete('/me');

    expect(response).toMatchObject({ status: 409, body: { code: 'handover_required' } });
  });

  it('cancels an event that has no active member left, so that its links stop working', async () => {
    const { event, organiser, members } = await createTestEvent(server);
    await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`).expect(204);
    const { body: invite } = await organiser.api
      .post(`/events/${event.id}/invites`)
      .send({ id: randomUUID() });

    await deleteAccount(organiser);

    const newUser = await createTestUser(server);
    expect(await newUser.api.post(`/invites/${invite.token}/accept`)).toMatchObject({
      status: 410,
    });
  });

  it('deletes an event that nobody else joined', async () => {
    const { organiser } = await createTestEvent(server, { memberCount: 0, title: 'Solo hike' });

    await deleteAccount(organiser);

    expect(await findStoredValues(['Solo hike'])).toEqual([]);
  });
});
