import { describe, expect, it } from 'vitest';

import {
  buildTextInput,
  getMessagePage,
  postTestMessage,
} from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { connectTestSocket } from '../../../test/support/test-socket.ts';

const server = await startTestServer();
const { event, organiser, members } = await createTestEvent(server, { memberCount: 6 });
const [jonas, leo] = members;

function buildItems(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `${index}`, text: `Item ${index}` }));
}

function postPoll(overrides = {}) {
  const payload = { question: 'Lunch?', options: buildItems(2), multi: false, ...overrides };
  return postTestMessage(organiser, event.chatId, '', { kind: 'poll', payload });
}

function postChecklist(items = buildItems(6)) {
  return postTestMessage(organiser, event.chatId, '', { kind: 'checklist', payload: { items } });
}

const sendVote = (user, { id }, optionIds) =>
  user.api.put(`/messages/${id}/vote`).send({ optionIds });
const sendTick = (user, { id }, itemId, isDone) =>
  user.api.put(`/messages/${id}/items/${itemId}`).send({ isDone });
const sendReaction = (user, { id }, type) =>
  user.api.put(`/messages/${id}/reaction`).send({ type });
const listVoterIds = (poll) => poll.payload.options.map((option) => option.voterIds);

/** Reads the message as a client does that went offline after receiving it. */
async function getMissedRevision(message) {
  const { items } = await getMessagePage(organiser, event.chatId, {
    afterRevision: message.revision,
  });
  return items[0];
}

describe('posting a poll or a checklist', () => {
  it('ignores voterIds in the input', async () => {
    const options = buildItems(2).map((option) => ({ ...option, voterIds: [jonas.id] }));

    expect(listVoterIds(await postPoll({ options }))).toEqual([[], []]);
  });

  it('records an item with isDone as ticked by the sender', async () => {
    const checklist = await postChecklist([
      { id: 'a', text: 'Tent', isDone: true, doneBy: jonas.id },
    ]);

    expect(checklist.payload.items).toEqual([{ id: 'a', text: 'Tent', doneBy: organiser.id }]);
  });

  it.each([
    ['1 option', 'poll', { options: buildItems(1) }],
    ['21 options', 'poll', { options: buildItems(21) }],
    ['a repeated option id', 'poll', { options: [...buildItems(2), ...buildItems(1)] }],
    ['0 items', 'checklist', { items: [] }],
    ['201 items', 'checklist', { items: buildItems(201) }],
  ])('returns 422 for %s', async (_name, kind, fields) => {
    const payload = { question: 'Lunch?', multi: false, ...fields };

    const response = await organiser.api
      .post(`/chats/${event.chatId}/messages`)
      .send({ ...buildTextInput(''), kind, payload });

    expect(response.status).toBe(422);
  });
});

describe('PUT /messages/{id}/vote', () => {
  it('counts every concurrent vote', async () => {
    const poll = await postPoll();

    await Promise.all(members.map((member) => sendVote(member, poll, ['0'])));

    const [voterIds] = listVoterIds(await getMissedRevision(poll));
    expect(voterIds.toSorted()).toEqual(members.map((member) => member.id).toSorted());
  });

  it.each([
    ['moves', ['1'], [[leo.id], [jonas.id]]],
    ['withdraws', [], [[leo.id], []]],
  ])("%s only the caller's vote", async (_name, optionIds, expectedIds) => {
    const poll = await postPoll();
    await sendVote(jonas, poll, ['0']);
    await sendVote(leo, poll, ['0']);

    const response = await sendVote(jonas, poll, optionIds);

    expect(listVoterIds(response.body)).toEqual(expectedIds);
  });

  it('accepts several options in a multi poll', async () => {
    const response = await sendVote(jonas, await postPoll({ multi: true }), ['0', '1']);

    expect(listVoterIds(response.body)).toEqual([[jonas.id], [jonas.id]]);
  });

  it('emits poll:vote with the poll', async () => {
    const poll = await postPoll();
    const socket = await connectTestSocket(server, leo);

    const response = await sendVote(jonas, poll, ['0']);

    expect(await socket.waitForPayload('poll:vote')).toEqual(response.body);
  });

  it('takes no revision on a replay', async () => {
    const poll = await postPoll();
    await sendVote(jonas, poll, ['0']);

    const response = await sendVote(jonas, poll, ['0']);

    expect(response.body.revision).toBe(poll.revision + 1);
  });

  it('returns the tombstone for a late vote on a deleted poll', async () => {
    const poll = await postPoll();
    const { body: tombstone } = await organiser.api.delete(`/messages/${poll.id}`).expect(200);

    const response = await sendVote(jonas, poll, ['0']);

    expect(response.body).toEqual(tombstone);
  });

  it.each([
    ['too_many_options', postPoll, ['0', '1']],
    ['unknown_item', postPoll, ['9']],
    ['wrong_message_kind', postChecklist, ['0']],
  ])('returns 422 %s', async (code, postMessage, optionIds) => {
    const response = await sendVote(jonas, await postMessage(), optionIds);

    expect(response).toMatchObject({ status: 422, body: { code } });
  });
});

describe('PUT /messages/{id}/items/{itemId}', () => {
  it('keeps every concurrent tick', async () => {
    const checklist = await postChecklist();

    await Promise.all(members.map((member, index) => sendTick(member, checklist, index, true)));

    const { items } = (await getMissedRevision(checklist)).payload;
    expect(items.map((item) => item.doneBy)).toEqual(members.map((member) => member.id));
  });

  it("removes the caller's tick", async () => {
    const checklist = await postChecklist();
    await sendTick(jonas, checklist, 0, true);

    const response = await sendTick(jonas, checklist, 0, false);

    expect(response.body.payload).toEqual(checklist.payload);
  });

  it.each([true, false])("keeps another person's tick when isDone is %s", async (isDone) => {
    const checklist = await postChecklist();
    await sendTick(jonas, checklist, 0, true);

    const response = await sendTick(leo, checklist, 0, isDone);

    expect(response.body.payload.items[0].doneBy).toBe(jonas.id);
  });
});

describe('PUT /messages/{id}/reaction', () => {
  it("replaces the caller's reaction", async () => {
    const message = await postTestMessage(organiser, event.chatId);
    await sendReaction(jonas, message, 'like');

    const response = await sendReaction(jonas, message, 'love');

    expect(response.body.reactions).toEqual([{ userId: jonas.id, type: 'love' }]);
  });

  it("removes only the caller's reaction", async () => {
    const message = await postTestMessage(organiser, event.chatId);
    await sendReaction(jonas, message, 'like');
    await sendReaction(leo, message, 'like');

    const response = await sendReaction(jonas, message, null);

    expect(response.body.reactions).toEqual([{ userId: leo.id, type: 'like' }]);
  });
});
