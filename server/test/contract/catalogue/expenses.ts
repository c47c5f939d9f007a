import { randomUUID } from 'node:crypto';

import type { BenchUser } from '../../../bench/support/bench-client.ts';
import { buildExpenseCsv, buildExpenseFields } from '../../../bench/support/seed-data.ts';
import { ANY_PROFILE, MEMBER_OR_ORGANISER, ORGANISER_ONLY, PARTICIPANTS } from '../access-rows.ts';
import { getEventInput, type Example, type ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { IMAGE, uploadImage } from './media.ts';

/**
 * Creates an expense whose author is its payer, and returns its id. The removed member has a share,
 * and must still be refused by every route that does not concern their own balance.
 */
async function createExpense(
  { event, coOrganiser, removedMember }: Fixture,
  payer: BenchUser,
  fields: object = {},
): Promise<string> {
  const id = randomUUID();
  const body = { id, ...buildExpenseFields([payer, coOrganiser, removedMember]), ...fields };
  await payer.sendRequest('POST', `/events/${event.id}/expenses`, body);
  return id;
}

export async function prepareLedger(fixture: Fixture): Promise<ExampleInput> {
  await createExpense(fixture, fixture.otherMember);
  return getEventInput(fixture);
}

async function prepareExpense(fixture: Fixture): Promise<ExampleInput> {
  return { params: { id: await createExpense(fixture, fixture.otherMember) } };
}

function createRecurrence(fixture: Fixture): Promise<string> {
  return createExpense(fixture, fixture.otherMember, { repeatInterval: 'month' });
}

export const expenseExamples: Example[] = [
  {
    operationId: 'createExpense',
    variant: 'single',
    access: PARTICIPANTS,
    prepareInput: ({ event, ledgerMembers }) => ({
      params: { id: event.id },
      body: { id: randomUUID(), ...buildExpenseFields(ledgerMembers) },
    }),
  },
  {
    operationId: 'createExpense',
    variant: 'repeating, with a receipt',
    // The receipt belongs to the member.
    access: { ...PARTICIPANTS, coOrganiser: 422, organiser: 422 },
    callerName: 'member',
    async prepareInput(fixture) {
      const { event, member } = fixture;
      const body = {
        id: randomUUID(),
        ...buildExpenseFields([member]),
        originalAmountMinor: 560,
        originalCurrency: 'CHF',
        repeatInterval: 'month',
        receiptKey: await uploadImage(fixture, member, { purpose: 'receipt', eventId: event.id }),
      };
      return { params: { id: event.id }, body };
    },
  },
  {
    operationId: 'listExpenses',
    access: PARTICIPANTS,
    unscopedIds: ['query.userId'],
    prepareInput: async (fixture) => ({
      ...(await prepareLedger(fixture)),
      query: { search: 'fuel', userId: fixture.otherMember.id },
    }),
  },
  { operationId: 'getSpending', access: PARTICIPANTS, prepareInput: prepareLedger },
  { operationId: 'getExpense', access: PARTICIPANTS, prepareInput: prepareExpense },
  {
    operationId: 'updateExpense',
    access: ORGANISER_ONLY,
    prepareInput: async (fixture) => ({
      ...(await prepareExpense(fixture)),
      body: buildExpenseFields(fixture.ledgerMembers),
    }),
  },
  {
    operationId: 'deleteExpense',
    variant: "the member's own",
    access: MEMBER_OR_ORGANISER,
    prepareInput: async (fixture) => ({
      params: { id: await createExpense(fixture, fixture.member) },
    }),
  },
  {
    operationId: 'deleteExpense',
    variant: "another member's",
    access: ORGANISER_ONLY,
    prepareInput: prepareExpense,
  },
  {
    operationId: 'restoreExpense',
    access: ORGANISER_ONLY,
    async prepareInput(fixture) {
      const id = await createExpense(fixture, fixture.otherMember);
      await fixture.otherMember.sendRequest('DELETE', `/expenses/${id}`);
      return { params: { id } };
    },
  },
  {
    operationId: 'listRecurrences',
    access: PARTICIPANTS,
    async prepareInput(fixture) {
      await createRecurrence(fixture);
      return getEventInput(fixture);
    },
  },
  {
    operationId: 'stopRecurrence',
    access: ORGANISER_ONLY,
    // A recurrence that the event does not have counts as already stopped.
    unscopedIds: ['params.recurrenceId'],
    prepareInput: async (fixture) => ({
      params: { id: fixture.event.id, recurrenceId: await createRecurrence(fixture) },
    }),
  },
  {
    operationId: 'previewExpenseImport',
    access: PARTICIPANTS,
    prepareInput: ({ event }) => ({ params: { id: event.id }, body: buildExpenseCsv(2, 20) }),
  },
  {
    operationId: 'importExpenses',
    access: ORGANISER_ONLY,
    prepareInput: ({ event, member, otherMember }) => ({
      params: { id: event.id },
      query: { members: `${member.id},${otherMember.id}` },
      body: buildExpenseCsv(2, 20),
    }),
  },
  { operationId: 'exportExpenses', access: PARTICIPANTS, prepareInput: prepareLedger },
  {
    operationId: 'scanReceipt',
    access: ANY_PROFILE,
    prepareInput: () => ({ query: { currency: 'EUR' }, body: IMAGE }),
  },
];
