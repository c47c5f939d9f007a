import { describe, expect, it } from 'vitest';

import { postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestExpense, createTestLedger } from '../../../test/support/test-expense.ts';
import {
  buildPing,
  getPastInstant,
  postPings,
  setSharing,
} from '../../../test/support/test-pings.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { hashToken } from '../../http/authentication.ts';

const server = await startTestServer();
const { event, ana, ben, cleo } = await createTestLedger(server);
await postTestMessage(ana, event.chatId, 'From Ana');
await postTestMessage(ben, event.chatId, 'From Ben');
await createTestExpense(event, ana, { [ben.id]: 3000 }, { title: 'Fuel' });
await createTestExpense(event, ana, { [cleo.id]: 500 }, { title: 'Coffee' });
await cleo.api.put(`/me/blocks/${ben.id}`).expect(204);

const { body, text } = await ben.api.get('/me/export').expect(200);

it("holds the caller's profile and events", () => {
  expect(body).toMatchObject({
    profile: { email: ben.email },
    records: { events: [{ title: 'Alps road trip' }] },
  });
});

it("holds only the caller's messages", () => {
  const textMessages = body.records.messages.filter(({ kind }) => kind === 'text');

  expect(textMessages).toMatchObject([{ body: 'From Ben' }]);
});

it('holds only the expenses that involve the caller', () => {
  expect(body.records.expenses).toMatchObject([{ title: 'Fuel' }]);
});

it('does not reveal who blocked the caller', () => {
  expect(body.records.blocks).toEqual([]);
});

it("holds no token hash and nobody else's contact details", () => {
  expect(text).not.toContain(hashToken(ben.token));
  expect(text).not.toContain(ana.email);
});

it('holds each row once when a kind spans several batches', async () => {
  const pings = Array.from({ length: 2500 }, (_, index) => buildPing((2500 - index) / 2, index));
  await setSharing(cleo, event, true, getPastInstant(1300)).expect(204);
  for (let startIndex = 0; startIndex < pings.length; startIndex += 500) {
    await postPings(cleo, event, pings.slice(startIndex, startIndex + 500)).expect(204);
  }

  const response = await cleo.api.get('/me/export').expect(200);

  expect(response.body.records.locationPings.map(({ at }) => at)).toEqual(
    pings.map(({ at }) => at),
  );
});

describe('after a removal', () => {
  it("holds no later edit of the caller's expense", async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const expense = await createTestExpense(event, ben, { [ana.id]: 3000 });
    await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);
    await ana.api
      .put(`/expenses/${expense.id}`)
      .send({ ...expense, title: 'Edited later' })
      .expect(200);

    const response = await ben.api.get('/me/export').expect(200);

    expect(response.text).not.toContain('Edited later');
  });

  it("holds the caller's text messages, and no later vote in the caller's poll", async () => {
    const { event, ana, ben } = await createTestLedger(server);
    const options = ['Pizza', 'Sushi'].map((text) => ({ id: text, text }));
    const payload = { question: 'Lunch?', options, multi: false };
    const poll = await postTestMessage(ben, event.chatId, '', { kind: 'poll', payload });
    await postTestMessage(ben, event.chatId, 'From Ben');
    await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);
    await ana.api
      .put(`/messages/${poll.id}/vote`)
      .send({ optionIds: ['Pizza'] })
      .expect(200);

    const response = await ben.api.get('/me/export').expect(200);

    expect(response.text).toContain('From Ben');
    expect(response.text).not.toContain(ana.id);
  });
});
