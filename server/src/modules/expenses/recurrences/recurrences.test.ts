import dayjs from 'dayjs';
import { expect, it } from 'vitest';

import {
  buildExpenseInput,
  createTestExpense,
  createTestLedger,
  getBalanceAmounts,
  listChatPayloads,
  listTestExpenses,
} from '../../../../test/support/test-expense.ts';
import { startTestServer, waitForJobs } from '../../../../test/support/test-server.ts';
import { addDueOccurrences } from './add-occurrences.ts';
import { findDueRecurrencesJob } from './jobs.ts';

const server = await startTestServer();

/** Ana pays Ben's rent of 500.00, in an event in Europe/Berlin. */
async function createRecurrence(repeatInterval = 'month', date = '2099-01-31') {
  const ledger = await createTestLedger(server);
  const { event, ana, ben } = ledger;
  const expense = await createTestExpense(
    event,
    ana,
    { [ben.id]: 50_000 },
    { repeatInterval, date },
  );
  return {
    ...ledger,
    expense,
    runAt: (instant) => addDueOccurrences(server.context, expense, new Date(instant)),
    listDates: async () => (await listTestExpenses(event, ana)).map((item) => item.date).reverse(),
  };
}

it('repeats 31 January on 28 February and on 31 March', async () => {
  const { runAt, listDates } = await createRecurrence();

  await runAt('2099-02-28T12:00:00Z');
  await runAt('2099-03-30T12:00:00Z');
  await runAt('2099-03-31T12:00:00Z');

  expect(await listDates()).toEqual(['2099-01-31', '2099-02-28', '2099-03-31']);
});

it('adds each missed occurrence once when several runners catch up concurrently', async () => {
  const { event, ben, runAt, listDates } = await createRecurrence();

  await Promise.all([1, 2, 3].map(() => runAt('2099-04-02T12:00:00Z')));

  expect(await listDates()).toEqual(['2099-01-31', '2099-02-28', '2099-03-31']);
  expect(await getBalanceAmounts(event, [ben])).toEqual([-150_000]);
});

it.each([
  ['2099-02-06T22:59:00Z', ['2099-01-31']],
  ['2099-02-06T23:01:00Z', ['2099-01-31', '2099-02-07']],
])("repeats weekly at midnight in the event's time zone (%s)", async (instant, expected) => {
  const { runAt, listDates } = await createRecurrence('week');

  await runAt(instant);

  expect(await listDates()).toEqual(expected);
});

it('catches up by itself when the first date is past', async () => {
  const { listDates } = await createRecurrence(
    'week',
    dayjs().subtract(17, 'day').format('YYYY-MM-DD'),
  );

  await waitForJobs(server);

  expect(await listDates()).toHaveLength(3);
});

it('is picked up by the hourly job once it is due', async () => {
  const { expense, listDates } = await createRecurrence('week');
  await waitForJobs(server);
  await server.context.pool.query(
    'update recurrences set start_date = current_date - 9, next_date = current_date - 2 where id = $1',
    [expense.id],
  );

  await findDueRecurrencesJob.run(server.context, {});
  await waitForJobs(server);

  expect(await listDates()).toHaveLength(2);
});

it('copies the latest occurrence as it was edited', async () => {
  const { event, ana, ben, runAt } = await createRecurrence();
  await runAt('2099-02-28T12:00:00Z');
  const [{ id, date }] = await listTestExpenses(event, ana);
  await ana.api.put(`/expenses/${id}`).send(buildExpenseInput(ana, { [ben.id]: 52_000 }, { date }));

  await runAt('2099-03-31T12:00:00Z');

  const expenses = await listTestExpenses(event, ana);
  expect(expenses.map((expense) => expense.amountMinor)).toEqual([52_000, 52_000, 50_000]);
});

it('lists the schedule with its latest expense', async () => {
  const { event, ben, runAt } = await createRecurrence();
  await runAt('2099-02-28T12:00:00Z');

  const { body } = await ben.api.get(`/events/${event.id}/recurrences`);

  expect(body.items).toMatchObject([
    { interval: 'month', nextDate: '2099-03-31', latestExpense: { date: '2099-02-28' } },
  ]);
});

it('adds nothing after it is stopped', async () => {
  const { event, ana, expense, runAt, listDates } = await createRecurrence();
  await ana.api.delete(`/events/${event.id}/recurrences/${expense.recurrenceId}`).expect(204);

  await runAt('2099-03-31T12:00:00Z');

  expect(await listDates()).toEqual(['2099-01-31']);
});

it('stops with a chat line when someone in the split was removed', async () => {
  const { event, ana, ben, runAt, listDates } = await createRecurrence();
  await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);

  await runAt('2099-02-28T12:00:00Z');

  expect(await listDates()).toEqual(['2099-01-31']);
  expect(await listChatPayloads(ana, event, 'recurrenceStopped')).toHaveLength(1);
});

it('lists why it will stop as soon as someone in the split is removed', async () => {
  const { event, ana, ben } = await createRecurrence();
  await ana.api.delete(`/events/${event.id}/participants/${ben.id}`).expect(204);

  const { body } = await ana.api.get(`/events/${event.id}/recurrences`);

  expect(body.items).toMatchObject([{ stopReason: 'participantRemoved' }]);
});

it('returns 422 when the first date is more than a year ago', async () => {
  const { event, ana } = await createTestLedger(server);
  const input = buildExpenseInput(
    ana,
    { [ana.id]: 100 },
    { repeatInterval: 'week', date: '2001-01-01' },
  );

  const response = await ana.api.post(`/events/${event.id}/expenses`).send(input);

  expect(response).toMatchObject({ status: 422, body: { code: 'repeat_start_too_old' } });
});
