import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Phone } from './phone';
import type { TestUser } from './test-user';

/** Chromium's fake microphone beeps about once a second. */
const MEASUREMENT_WINDOW_S = 2;
/** Sums of `totalAudioEnergy` over one window. */
const MIN_AUDIBLE_ENERGY = 1e-5;
const MAX_SILENT_ENERGY = 1e-7;
/** Longer than a peer's first three attempts to connect. */
const POLL_OPTIONS = { timeout: 130_000 };

/** Records the page's peer connections and microphone streams. Call it before the app starts. */
async function recordWebRtcObjects({ page }: Phone) {
  await page.addInitScript(`
    window.peerConnections = [];
    window.microphoneStreams = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        peerConnections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      microphoneStreams.push(await getUserMedia(constraints));
      return microphoneStreams.at(-1);
    };
  `);
}

export async function openRecordedChat(createPhone, user: TestUser, event): Promise<Phone> {
  const phone = await createPhone({ user, permissions: ['microphone'] });
  await recordWebRtcObjects(phone);
  await phone.openApp(`/chats/${event.chatId}`);
  await expect(phone.page.getByRole('textbox', { name: 'Message' })).toBeVisible(POLL_OPTIONS);
  return phone;
}

export function listMicrophoneStates({ page }: Phone) {
  return page.evaluate(() =>
    window.microphoneStreams.map((stream) => stream.getAudioTracks()[0].readyState),
  );
}

/** Returns the statistics of the connection on which `receiver` gets the microphone of `sender`. */
export async function listStatistics(receiver: Phone, sender: Phone) {
  const streamId = await sender.page.evaluate(() => window.microphoneStreams.at(-1)?.id);
  return receiver.page.evaluate(async (id) => {
    const connection = window.peerConnections.findLast(({ remoteDescription }) =>
      remoteDescription?.sdp.includes(id),
    );
    return connection ? [...(await connection.getStats()).values()] : [];
  }, streamId);
}

export async function findStatistic(receiver: Phone, sender: Phone, statisticType: string) {
  return (await listStatistics(receiver, sender)).find(({ type }) => type === statisticType);
}

/** The window is measured in decoded audio, so a slow machine only takes longer. */
async function measureAudioEnergy(receiver: Phone, sender: Phone) {
  const readInbound = () => findStatistic(receiver, sender, 'inbound-rtp');
  await expect.poll(readInbound, POLL_OPTIONS).toBeDefined();
  const start = await readInbound();
  await expect
    .poll(async () => (await readInbound()).totalSamplesDuration, POLL_OPTIONS)
    .toBeGreaterThan(start.totalSamplesDuration + MEASUREMENT_WINDOW_S);
  return (await readInbound()).totalAudioEnergy - start.totalAudioEnergy;
}

/** `toPass` also repeats a measurement that threw because its connection was rebuilt. */
export function expectAudio(receiver: Phone, sender: Phone) {
  return expect(async () =>
    expect(await measureAudioEnergy(receiver, sender)).toBeGreaterThan(MIN_AUDIBLE_ENERGY),
  ).toPass(POLL_OPTIONS);
}

export function expectSilence(receiver: Phone, sender: Phone) {
  return expect(async () =>
    expect(await measureAudioEnergy(receiver, sender)).toBeLessThan(MAX_SILENT_ENERGY),
  ).toPass(POLL_OPTIONS);
}

export async function expectAudioBetween(...phones: Phone[]) {
  await Promise.all(
    phones.flatMap((receiver) =>
      phones.filter((sender) => sender !== receiver).map((sender) => expectAudio(receiver, sender)),
    ),
  );
}

/** Adds a member that has no phone, and so never connects. */
export function createCallMember(user: TestUser, event) {
  return user.api.post(`/events/${event.id}/call/members`, { id: randomUUID() });
}
