import { createBenchEvent } from '../../../bench/support/bench-client.ts';
import { ANY_PROFILE, ORGANISER_ONLY, PARTICIPANTS } from '../access-rows.ts';
import { getEventInput, type Example } from '../example.ts';
import { addMember, PAID_FIELDS, type Fixture } from '../fixture.ts';

type ParticipantParams = { id: string; userId: string };

const PAYMENT = { amountPaidMinor: PAID_FIELDS.priceMinor };
const PENDING_REFUND = { amountMinor: PAID_FIELDS.priceMinor, status: 'refundPending' };

function getParticipantPath({ id, userId }: ParticipantParams): string {
  return `/events/${id}/participants/${userId}`;
}

async function createTarget(fixture: Fixture): Promise<ParticipantParams> {
  const { id: userId } = await addMember(fixture);
  return { id: fixture.event.id, userId };
}

async function createPaidTarget(fixture: Fixture): Promise<ParticipantParams> {
  const params = await createTarget(fixture);
  await fixture.organiser.sendRequest('PUT', `${getParticipantPath(params)}/payment`, PAYMENT);
  return params;
}

export const participantExamples: Example[] = [
  { operationId: 'listParticipants', access: PARTICIPANTS, prepareInput: getEventInput },
  {
    operationId: 'removeParticipant',
    variant: 'another member',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({ params: await createTarget(fixture) }),
  },
  {
    operationId: 'removeParticipant',
    variant: 'the caller',
    // An organiser hands the event over before leaving.
    access: { ...PARTICIPANTS, organiser: 409 },
    callerName: 'member',
    consumesFixture: true,
    dependsOnCaller: true,
    prepareInput: ({ event }, caller) => ({ params: { id: event.id, userId: caller.id } }),
  },
  {
    operationId: 'readmitParticipant',
    access: ORGANISER_ONLY,
    async prepareInput(fixture) {
      const params = await createTarget(fixture);
      await fixture.organiser.sendRequest('DELETE', getParticipantPath(params));
      return { params };
    },
  },
  {
    operationId: 'changeRole',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({
      params: await createTarget(fixture),
      body: { role: 'coOrganiser' },
    }),
  },
  {
    operationId: 'transferOwnership',
    access: ORGANISER_ONLY,
    consumesFixture: true,
    prepareInput: ({ event, otherMember }) => ({
      params: { id: event.id, userId: otherMember.id },
    }),
  },
  { operationId: 'getFeeTotals', access: ORGANISER_ONLY, prepareInput: getEventInput },
  {
    operationId: 'recordPayment',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({ params: await createTarget(fixture), body: PAYMENT }),
  },
  {
    operationId: 'recordRefund',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({
      params: await createPaidTarget(fixture),
      body: PENDING_REFUND,
    }),
  },
  {
    operationId: 'withdrawRefund',
    access: ORGANISER_ONLY,
    async prepareInput(fixture) {
      const params = await createPaidTarget(fixture);
      const path = `${getParticipantPath(params)}/refund`;
      await fixture.organiser.sendRequest('PUT', path, PENDING_REFUND);
      return { params };
    },
  },
  {
    operationId: 'listFormerPayments',
    access: ANY_PROFILE,
    callerName: 'member',
    async prepareInput({ organiser, member }) {
      const { id } = await createBenchEvent(organiser, [member], PAID_FIELDS);
      const path = getParticipantPath({ id, userId: member.id });
      await organiser.sendRequest('PUT', `${path}/payment`, PAYMENT);
      await member.sendRequest('DELETE', path);
      return {};
    },
  },
];
