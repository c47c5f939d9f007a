import { expect, it } from 'vitest';

import { postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestExpense, createTestLedger } from '../../../test/support/test-expense.ts';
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
