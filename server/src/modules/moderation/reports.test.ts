import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { getMessagePage, postTestMessage } from '../../../test/support/chat-messages.ts';
import { createTestEvent } from '../../../test/support/test-event.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { reports } from '../../db/tables/moderation.ts';

const server = await startTestServer();
const staff = await createTestUser(server, { isStaff: true });
const { event, organiser: sender, members } = await createTestEvent(server, { memberCount: 2 });

beforeEach(async () => {
  await server.context.db.delete(reports);
});

function reportMessage(reporter, message) {
  return reporter.api.post(`/messages/${message.id}/reports`).send({ reason: 'spam' });
}

async function listReports() {
  return (await staff.api.get('/staff/reports').expect(200)).body.items;
}

function resolveReport(report, status) {
  return staff.api.post(`/staff/reports/${report.id}/resolution`).send({ status });
}

async function createReport() {
  const message = await postTestMessage(sender, event.chatId, 'Buy followers');
  await reportMessage(members[0], message).expect(204);
  return { message, report: (await listReports())[0] };
}

async function getCurrentMessage({ id }) {
  const { items } = await getMessagePage(members[0], event.chatId);
  return items.find((message) => message.id === id);
}

it('shows staff the text as it was reported, even after an edit', async () => {
  const { message } = await createReport();

  await sender.api.patch(`/messages/${message.id}`).send({ body: 'Hello' }).expect(200);

  expect(await listReports()).toMatchObject([
    {
      reason: 'spam',
      messageText: 'Buy followers',
      senderName: 'Organiser',
      reporterName: 'Member 1',
      eventTitle: 'Alps road trip',
    },
  ]);
});

it('shows the question and the options of a poll', async () => {
  const options = ['Yes', 'No'].map((text) => ({ id: randomUUID(), text }));
  const { body: poll } = await sender.api
    .post(`/chats/${event.chatId}/messages`)
    .send({
      id: randomUUID(),
      kind: 'poll',
      body: '',
      payload: { question: 'Buy?', options, multi: false },
    })
    .expect(200);

  await reportMessage(members[0], poll);

  expect(await listReports()).toMatchObject([{ messageText: 'Buy?\nYes\nNo' }]);
});

it('keeps one open report per reporter and message', async () => {
  const { message } = await createReport();

  await reportMessage(members[0], message).expect(204);

  expect(await listReports()).toHaveLength(1);
});

it('returns 404 when the reporter is not a participant', async () => {
  const message = await postTestMessage(sender, event.chatId);

  expect(await reportMessage(staff, message)).toMatchObject({ status: 404 });
});

it("returns 422 for the reporter's own message", async () => {
  const message = await postTestMessage(sender, event.chatId);

  expect(await reportMessage(sender, message)).toMatchObject({ status: 422 });
});

it.each([
  { status: 'messageRemoved', expectedBody: '' },
  { status: 'dismissed', expectedBody: 'Buy followers' },
])(
  'leaves the body $expectedBody after the resolution $status',
  async ({ status, expectedBody }) => {
    const { message, report } = await createReport();

    await resolveReport(report, status).expect(204);

    expect((await getCurrentMessage(message)).body).toBe(expectedBody);
  },
);

it('resolves every report of the message', async () => {
  const { message, report } = await createReport();
  await reportMessage(members[1], message).expect(204);

  await resolveReport(report, 'dismissed');

  expect(await listReports()).toEqual([]);
});

it('returns 409 for a report that is already resolved', async () => {
  const { report } = await createReport();
  await resolveReport(report, 'dismissed');

  expect(await resolveReport(report, 'messageRemoved')).toMatchObject({ status: 409 });
});

it('returns 403 when an organiser lists the reports', async () => {
  expect(await sender.api.get('/staff/reports')).toMatchObject({ status: 403 });
});
