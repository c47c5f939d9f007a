import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeExpenseOperation } from '@/entities/expense';
import { outbox } from '@/shared/outbox';
import { createTestEvent, createTestUser, renderApp } from '@test/support';
import { createTestExpense } from '@test/support/test-expense';

/** Mira has paid €90 for herself, Jonas and Priya. */
async function createLedger() {
  const { event, organiser, members } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });
  const [mira, jonas, priya] = [organiser, ...members];
  const shares = { [mira.id]: 3000, [jonas.id]: 3000, [priya.id]: 3000 };
  const expense = await createTestExpense(event, mira, shares);
  return { event, mira, jonas, expense, path: `/events/${event.id}/expenses` };
}

function enqueueInvalidExpense(expense) {
  return outbox.enqueue(changeExpenseOperation, {
    action: 'create',
    eventId: expense.eventId,
    expense: { ...expense, id: randomUUID(), title: 'Ferry', amountMinor: 9001 },
  });
}

describe('Expenses', () => {
  it("shows the user's balance, the group total and their share of an expense", async () => {
    const { jonas, path } = await createLedger();

    await renderApp({ user: jonas, path });

    expect(await screen.findByText('You owe')).toBeOnTheScreen();
    expect(screen.getByText('€30.00')).toBeOnTheScreen();
    expect(screen.getByText('Group total €90.00')).toBeOnTheScreen();
    expect(screen.getByText('your share €30.00')).toBeOnTheScreen();
  });

  it("shows another member's expense without a refresh", async () => {
    const { event, mira, jonas, path } = await createLedger();
    await renderApp({ user: mira, path });
    await screen.findByText('+€60.00');

    await createTestExpense(event, jonas, { [mira.id]: 1800 }, { title: 'Fuel' });

    expect(await screen.findByText('Fuel')).toBeOnTheScreen();
    expect(await screen.findByText('+€42.00')).toBeOnTheScreen();
  });

  it('shows the balances of the selected currency', async () => {
    const { event, mira, jonas, path } = await createLedger();
    await createTestExpense(event, jonas, { [mira.id]: 5000 }, { currency: 'JPY' });
    await renderApp({ user: mira, path });

    fireEvent.press(await screen.findByRole('radio', { name: 'JPY' }));

    expect(screen.getByText('−¥5,000')).toBeOnTheScreen();
  });

  it('lists an expense once while its entry is still queued after a lost response', async () => {
    const { event, mira, expense, path } = await createLedger();
    const app = await renderApp({ user: mira, path });
    await screen.findByText('Groceries');
    await app.setOnline(false);

    await outbox.enqueue(changeExpenseOperation, { action: 'create', eventId: event.id, expense });
    await app.restart();

    expect(await screen.findAllByText('Groceries')).toHaveLength(1);
  });

  it('keeps a rejected expense with the reason', async () => {
    const { mira, expense, path } = await createLedger();
    await renderApp({ user: mira, path });

    await enqueueInvalidExpense(expense);

    expect(await screen.findByText("The shares don't add up to the amount.")).toBeOnTheScreen();
    expect(screen.getByText('Ferry')).toBeOnTheScreen();
  });

  it('lists who pays whom under Settle up', async () => {
    const { jonas, path } = await createLedger();
    await renderApp({ user: jonas, path });

    fireEvent.press(await screen.findByRole('button', { name: 'Settle up' }));

    expect(await screen.findByText('You pay Mira')).toBeOnTheScreen();
    expect(screen.getByText('Priya pays Mira')).toBeOnTheScreen();
  });

  it('shows nothing of the event to a non-participant', async () => {
    const { path } = await createLedger();

    await renderApp({ user: await createTestUser('Noor'), path });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add expense' })).toBeNull();
  });
});

describe('Expenses tab', () => {
  it('offers to create an event to a user without one', async () => {
    await renderApp({ user: await createTestUser('Noor'), path: '/expenses' });

    expect(await screen.findByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('totals each currency separately', async () => {
    const { event, mira, jonas } = await createLedger();
    await createTestExpense(event, jonas, { [mira.id]: 5000 }, { currency: 'JPY' });

    await renderApp({ user: mira, path: '/expenses' });

    expect(await screen.findByText('€60.00')).toBeOnTheScreen();
    expect(screen.getByText('¥5,000')).toBeOnTheScreen();
  });

  it("opens an event's expenses from its row", async () => {
    const { mira } = await createLedger();
    await renderApp({ user: mira, path: '/expenses' });

    fireEvent.press(await screen.findByText("You're owed €60.00"));

    expect(await screen.findByText('Group total €90.00')).toBeOnTheScreen();
  });

  it('shows a removed participant only their own debt', async () => {
    const { event, mira, jonas } = await createLedger();
    await mira.api.delete(`/events/${event.id}/participants/${jonas.id}`);
    await renderApp({ user: jonas, path: '/expenses' });

    fireEvent.press(await screen.findByText("You're no longer in this event"));

    expect(await screen.findByText('You pay Mira')).toBeOnTheScreen();
    expect(screen.queryByText(/Priya/)).toBeNull();
  });

  it('lets the user discard an expense that was rejected by an inaccessible event', async () => {
    const { expense } = await createLedger();
    await renderApp({ user: await createTestUser('Noor'), path: '/expenses' });
    await enqueueInvalidExpense(expense);

    fireEvent.press(await screen.findByRole('button', { name: 'Review' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

    await waitFor(() => expect(screen.queryByText('Ferry')).not.toBeOnTheScreen());
  });
});
