import { randomUUID } from 'node:crypto';

import { ANY_PROFILE, MEMBER_ONLY, PARTICIPANTS, type AccessRow } from '../access-rows.ts';
import { getEventInput, prepareEventList, type Example } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { prepareLedger } from './expenses.ts';

interface Transfer {
  fromId: string;
  toId: string;
}

/** A removed member with a balance still sees it. */
const LEDGER_MEMBERS: AccessRow = { ...PARTICIPANTS, removedMember: 'allowed' };

async function listTransfers({ event, organiser }: Fixture): Promise<Transfer[]> {
  const path = `/events/${event.id}/balances`;
  const { transfers } = await organiser.sendRequest<{ transfers: Transfer[] }>('GET', path);
  return transfers;
}

export async function settleAllBalances(fixture: Fixture): Promise<void> {
  for (const transfer of await listTransfers(fixture)) {
    const recipient = fixture.ledgerMembers.find(({ id }) => id === transfer.toId);
    const body = { ...transfer, id: randomUUID(), status: 'confirmed' };
    await recipient?.sendRequest('POST', `/events/${fixture.event.id}/settlements`, body);
  }
}

/** A payment from the member to the other member. */
function buildPayment({ member, otherMember }: Fixture): object {
  const parties = { fromId: member.id, toId: otherMember.id };
  return { id: randomUUID(), ...parties, amountMinor: 1, currency: 'EUR', status: 'paid' };
}

function createPayment(fixture: Fixture): Promise<{ id: string }> {
  const path = `/events/${fixture.event.id}/settlements`;
  return fixture.member.sendRequest('POST', path, buildPayment(fixture));
}

async function createDisputedPayment(fixture: Fixture): Promise<string> {
  const { id } = await createPayment(fixture);
  await fixture.otherMember.sendRequest('PATCH', `/settlements/${id}`, { status: 'disputed' });
  return id;
}

export const settlementExamples: Example[] = [
  {
    operationId: 'getBalances',
    variant: 'the removed member has no balance',
    access: PARTICIPANTS,
    prepareInput: getEventInput,
  },
  { operationId: 'getBalances', access: LEDGER_MEMBERS, prepareInput: prepareLedger },
  { operationId: 'getSettlementPlan', access: LEDGER_MEMBERS, prepareInput: prepareLedger },
  { operationId: 'listMyBalances', access: ANY_PROFILE, prepareInput: prepareEventList },
  { operationId: 'getMyBalanceTotals', access: ANY_PROFILE },
  {
    operationId: 'createSettlement',
    variant: 'from the member',
    access: MEMBER_ONLY,
    callerName: 'member',
    prepareInput: (fixture) => ({ ...getEventInput(fixture), body: buildPayment(fixture) }),
  },
  {
    operationId: 'createSettlement',
    variant: 'from the removed member',
    access: { ...MEMBER_ONLY, member: 403, removedMember: 'allowed' },
    callerName: 'removedMember',
    consumesFixture: true,
    async prepareInput(fixture) {
      const input = await prepareLedger(fixture);
      const transfers = await listTransfers(fixture);
      const transfer = transfers.find(({ fromId }) => fromId === fixture.removedMember.id);
      return { ...input, body: { ...transfer, id: randomUUID(), status: 'paid' } };
    },
  },
  {
    operationId: 'listSettlements',
    access: LEDGER_MEMBERS,
    async prepareInput(fixture) {
      await createPayment(fixture);
      return prepareLedger(fixture);
    },
  },
  {
    operationId: 'listWaitingSettlements',
    access: ANY_PROFILE,
    callerName: 'member',
    async prepareInput(fixture) {
      await createDisputedPayment(fixture);
      return {};
    },
  },
  {
    operationId: 'updateSettlement',
    access: MEMBER_ONLY,
    callerName: 'member',
    prepareInput: async (fixture) => ({
      params: { id: await createDisputedPayment(fixture) },
      body: { status: 'paid', amountMinor: 2 },
    }),
  },
  {
    operationId: 'withdrawSettlement',
    access: MEMBER_ONLY,
    callerName: 'member',
    prepareInput: async (fixture) => ({ params: { id: await createDisputedPayment(fixture) } }),
  },
];
