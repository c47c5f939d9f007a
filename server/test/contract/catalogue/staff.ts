import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { createBenchUser, type BenchUser } from '../../../bench/support/bench-client.ts';
import { getFirstRow } from '../../../src/db/queries.ts';
import { reports } from '../../../src/db/tables/moderation.ts';
import { ANY_PROFILE, PARTICIPANTS, PRIVATE_TO_MEMBER, STAFF_ONLY } from '../access-rows.ts';
import type { Example } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { postMessage } from './chats.ts';
import { uploadImage } from './media.ts';

interface VerificationInput {
  id: string;
  legalName: string;
  payoutNote: string;
  documentKey: string;
}

async function prepareVerification(fixture: Fixture, user: BenchUser): Promise<VerificationInput> {
  const documentKey = await uploadImage(fixture, user, { purpose: 'idDocument' });
  return { id: randomUUID(), legalName: 'Mira Sharma', payoutNote: 'Bank transfer', documentKey };
}

async function createPendingVerification(fixture: Fixture): Promise<VerificationInput> {
  const applicant = await createBenchUser(fixture.server);
  const input = await prepareVerification(fixture, applicant);
  await applicant.sendRequest('POST', '/me/verification', input);
  return input;
}

async function createReport(fixture: Fixture): Promise<{ id: string }> {
  const { server, member, otherMember } = fixture;
  const messageId = await postMessage(fixture, otherMember);
  await member.sendRequest('POST', `/messages/${messageId}/reports`, { reason: 'spam' });
  return getFirstRow(
    await server.db
      .select({ id: reports.id })
      .from(reports)
      .where(eq(reports.messageId, messageId)),
  );
}

export const staffExamples: Example[] = [
  { operationId: 'getVerification', access: ANY_PROFILE },
  {
    operationId: 'submitVerification',
    // The organiser is already verified.
    access: { ...ANY_PROFILE, organiser: 409 },
    callerName: 'member',
    consumesFixture: true,
    dependsOnCaller: true,
    prepareInput: async (fixture, caller) => ({ body: await prepareVerification(fixture, caller) }),
  },
  {
    operationId: 'downloadMedia',
    variant: 'ID document',
    access: { ...PRIVATE_TO_MEMBER, member: 404, staff: 'allowed' },
    callerName: 'staff',
    unscopedIds: ['params.key'],
    async prepareInput(fixture) {
      const { documentKey } = await createPendingVerification(fixture);
      return { params: { key: documentKey } };
    },
  },
  {
    operationId: 'listPendingVerifications',
    access: STAFF_ONLY,
    callerName: 'staff',
    async prepareInput(fixture) {
      await createPendingVerification(fixture);
      return {};
    },
  },
  {
    operationId: 'decideVerification',
    access: STAFF_ONLY,
    callerName: 'staff',
    unscopedIds: ['params.id'],
    async prepareInput(fixture) {
      const { id } = await createPendingVerification(fixture);
      return { params: { id }, body: { status: 'rejected', rejectionReason: 'Blurred photo' } };
    },
  },
  {
    operationId: 'reportMessage',
    access: PARTICIPANTS,
    prepareInput: async (fixture) => ({
      params: { id: await postMessage(fixture, fixture.otherMember) },
      body: { reason: 'spam' },
    }),
  },
  {
    operationId: 'listOpenReports',
    access: STAFF_ONLY,
    callerName: 'staff',
    async prepareInput(fixture) {
      await createReport(fixture);
      return {};
    },
  },
  {
    operationId: 'resolveReport',
    access: STAFF_ONLY,
    callerName: 'staff',
    unscopedIds: ['params.id'],
    prepareInput: async (fixture) => ({
      params: await createReport(fixture),
      body: { status: 'messageRemoved' },
    }),
  },
];
