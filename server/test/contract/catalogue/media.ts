import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { BenchUser } from '../../../bench/support/bench-client.ts';
import { sendValidRequest } from '../../../bench/support/http-client.ts';
import { ANY_SESSION, PARTICIPANTS, PRIVATE_TO_MEMBER, type AccessRow } from '../access-rows.ts';
import type { Example } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { getChatInput, postMessage } from './chats.ts';

export const IMAGE = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();
const VIDEO = await readFile(new URL('../../fixtures/located-video.mp4', import.meta.url));
const VIDEO_FIELDS = {
  mime: 'video/mp4',
  bytes: VIDEO.length,
  video: { width: 64, height: 48, durationMs: 1000, frameBase64: IMAGE.toString('base64') },
};

/** The media routes also serve Profile Setup, so an incomplete profile is a non-participant. */
const MEDIA_PARTICIPANTS: AccessRow = { ...PARTICIPANTS, incompleteProfile: 404 };

function getMessageFields({ event }: Fixture): object {
  return { purpose: 'message', eventId: event.id, chatId: event.chatId };
}

async function createUpload(user: BenchUser, fields: object): Promise<string> {
  const body = { id: randomUUID(), mime: 'image/jpeg', bytes: IMAGE.length, ...fields };
  await user.sendRequest('POST', '/media/uploads', body);
  return body.id;
}

/** Completes an upload, and returns its key. */
export async function uploadImage(
  { server }: Fixture,
  user: BenchUser,
  fields: object,
): Promise<string> {
  const id = await createUpload(user, fields);
  await sendValidRequest(server.url, {
    method: 'PUT',
    path: `/media/uploads/${id}`,
    headers: { Authorization: `Bearer ${user.token}` },
    body: IMAGE,
  });
  return id;
}

async function postPhoto(fixture: Fixture): Promise<string> {
  const id = await uploadImage(fixture, fixture.member, getMessageFields(fixture));
  return postMessage(fixture, fixture.member, { id, kind: 'media', body: '' });
}

const contentExamples = [
  { variant: 'image', fields: {}, body: IMAGE },
  { variant: 'video', fields: VIDEO_FIELDS, body: VIDEO },
].map(({ variant, fields, body }): Example => ({
  operationId: 'putUploadContent',
  variant,
  access: PRIVATE_TO_MEMBER,
  callerName: 'member',
  // Each PUT registers itself on the pending upload, so that it replaces an earlier one.
  attemptTables: ['media'],
  prepareInput: async (fixture) => ({
    params: { id: await createUpload(fixture.member, { ...getMessageFields(fixture), ...fields }) },
    body,
  }),
}));

export const mediaExamples: Example[] = [
  {
    operationId: 'createUpload',
    access: MEDIA_PARTICIPANTS,
    // Access to the chat is checked when the message is posted or cancelled.
    unscopedIds: ['body.chatId'],
    prepareInput: (fixture) => ({
      body: { id: randomUUID(), ...getMessageFields(fixture), ...VIDEO_FIELDS },
    }),
  },
  ...contentExamples,
  {
    operationId: 'cancelUpload',
    access: PRIVATE_TO_MEMBER,
    callerName: 'member',
    prepareInput: async (fixture) => ({
      params: { id: await createUpload(fixture.member, getMessageFields(fixture)) },
    }),
  },
  {
    operationId: 'postMessage',
    variant: 'media',
    // The upload belongs to the member.
    access: { ...PARTICIPANTS, coOrganiser: 422, organiser: 422 },
    callerName: 'member',
    async prepareInput(fixture) {
      const id = await uploadImage(fixture, fixture.member, getMessageFields(fixture));
      return { ...getChatInput(fixture), body: { id, kind: 'media', body: 'The view' } };
    },
  },
  {
    operationId: 'downloadMedia',
    variant: 'chat photo',
    access: MEDIA_PARTICIPANTS,
    prepareInput: async (fixture) => ({ params: { key: await postPhoto(fixture) } }),
  },
  {
    operationId: 'listAlbumItems',
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      await postPhoto(fixture);
      return getChatInput(fixture);
    },
  },
  {
    operationId: 'setAvatar',
    access: ANY_SESSION,
    dependsOnCaller: true,
    prepareInput: async (fixture, caller) => ({
      body: { mediaKey: await uploadImage(fixture, caller, { purpose: 'avatar' }) },
    }),
  },
  { operationId: 'removeAvatar', access: ANY_SESSION },
];
