import { randomUUID } from 'node:crypto';

import type { BenchUser } from '../../../bench/support/bench-client.ts';
import {
  ANY_PROFILE,
  MEMBER_ONLY,
  MEMBER_OR_ORGANISER,
  ORGANISER_ONLY,
  PARTICIPANTS,
} from '../access-rows.ts';
import { prepareEventList, type Example, type ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { raiseSos } from './locations.ts';

const ITEMS = [
  { id: 'first', text: 'Pizza' },
  { id: 'second', text: 'Soup' },
];
const TEXT = { kind: 'text', body: 'Leaving in ten' };
const POLL = {
  kind: 'poll',
  body: '',
  payload: { question: 'Lunch?', options: ITEMS, multi: false },
};
const CHECKLIST = { kind: 'checklist', body: 'Shopping', payload: { items: ITEMS } };
const LOCATION = { kind: 'location', body: '', payload: { lat: 47.3, lng: 11.4, isLive: false } };

/** Posts to the event's main chat, and returns the message's id. */
export async function postMessage(
  { event }: Fixture,
  sender: BenchUser,
  fields: object = TEXT,
): Promise<string> {
  const body = { id: randomUUID(), ...fields };
  await sender.sendRequest('POST', `/chats/${event.chatId}/messages`, body);
  return body.id;
}

export function getChatInput({ event }: Fixture): ExampleInput {
  return { params: { id: event.chatId } };
}

const postExamples = [TEXT, POLL, CHECKLIST, LOCATION].map((fields): Example => ({
  operationId: 'postMessage',
  variant: fields.kind,
  access: PARTICIPANTS,
  prepareInput: (fixture) => ({ ...getChatInput(fixture), body: { id: randomUUID(), ...fields } }),
}));

export const chatExamples: Example[] = [
  ...postExamples,
  {
    operationId: 'postMessage',
    variant: 'side chat',
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      const id = await postMessage(fixture, fixture.otherMember);
      await fixture.otherMember.sendRequest('GET', `/chats/${id}`);
      return { params: { id }, body: { id: randomUUID(), ...TEXT } };
    },
  },
  { operationId: 'listChats', access: ANY_PROFILE, prepareInput: prepareEventList },
  { operationId: 'getChat', access: PARTICIPANTS, prepareInput: getChatInput },
  {
    operationId: 'markChatRead',
    access: PARTICIPANTS,
    prepareInput: (fixture) => ({ ...getChatInput(fixture), body: { sequence: 1_000_000 } }),
  },
  {
    operationId: 'setChatMute',
    access: PARTICIPANTS,
    prepareInput: (fixture) => ({ ...getChatInput(fixture), body: { isMuted: true } }),
  },
  { operationId: 'listMessages', access: PARTICIPANTS, prepareInput: getChatInput },
  {
    operationId: 'listPinnedMessages',
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      await raiseSos(fixture, fixture.otherMember);
      return getChatInput(fixture);
    },
  },
  {
    operationId: 'editMessage',
    access: MEMBER_ONLY,
    callerName: 'member',
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.member) },
      body: { body: 'Leaving in twenty' },
    }),
  },
  {
    operationId: 'deleteMessage',
    variant: "the member's own",
    access: MEMBER_OR_ORGANISER,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.member) },
    }),
  },
  {
    operationId: 'deleteMessage',
    variant: "another member's",
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.otherMember) },
    }),
  },
  {
    operationId: 'setVote',
    access: PARTICIPANTS,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.otherMember, POLL) },
      body: { optionIds: ['first'] },
    }),
  },
  {
    operationId: 'setChecklistTick',
    access: PARTICIPANTS,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.otherMember, CHECKLIST), itemId: 'first' },
      body: { isDone: true },
    }),
  },
  {
    operationId: 'setReaction',
    access: PARTICIPANTS,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.otherMember) },
      body: { type: 'like' },
    }),
  },
];
