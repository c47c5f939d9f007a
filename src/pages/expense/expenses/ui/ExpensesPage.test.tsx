import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { changeExpenseOperation } from '@/entities/expense';
import { getGetBalancesQueryKey, queryClient } from '@/shared/api';
import { outbox } from '@/shared/outbox';
import { createTestUser, pressButton, renderApp, waitForErrorText } from '@test/support';
import { createTestExpense, createTestLedger, createTestPayment } from '@test/support/test-expense';

function enqueueInvalidExpense(expense) {
  return outbox.enqueue(changeExpenseOperation, {
    action: 'create',
    eventId: expense.eventId,
    expense: { ...expense, id: randomUUID(), title: 'Ferry', amountMinor: 9001 },
  });
}

describe('Expenses', () => {
  it("shows the user's balance, the group total and their share of an expense", async () => {
    const { jonas, path } = await createTestLedger();

    await renderApp({ user: jonas, path });

    expect(await screen.findByText('You owe')).toBeOnTheScreen();
    expect(screen.getByText('€30.00')).toBeOnTheScreen();
    expect(screen.getByText('Group total €90.00')).toBeOnTheScreen();
    expect(screen.getByText('your share €30.00')).toBeOnTheScreen();
  });

  it("shows another member's expense without a refresh", async () => {
    const { event, mira, jonas, path } = await createTestLedger();
    await renderApp({ user: mira, path });
    await screen.findByText('+€60.00');

    await createTestExpense(event, jonas, { [mira.id]: 1800 }, { title: 'Fuel' });

    expect(await screen.findByText('Fuel')).toBeOnTheScreen();
    expect(await screen.findByText('+€42.00')).toBeOnTheScreen();
  });

  it('shows the balances of the selected currency', async () => {
    const { event, mira, jonas, path } = await createTestLedger();
    await createTestExpense(event, jonas, { [mira.id]: 5000 }, { currency: 'JPY' });
    await renderApp({ user: mira, path });

    fireEvent.press(await screen.findByRole('radio', { name: 'JPY' }));

    expect(screen.getByText('−¥5,000')).toBeOnTheScreen();
  });

  it('shows the expenses of an event that was never opened while offline', async () => {
    const { event, mira, path } = await createTestLedger();
    const app = await renderApp({ user: mira });
    await waitFor(() => {
      expect(queryClient.getQueryData(getGetBalancesQueryKey(event.id))).toBeDefined();
      expect(queryClient.isFetching()).toBe(0);
    });
    await app.setOnline(false);

    await app.restart(path);

    expect(await screen.findByText('Groceries')).toBeOnTheScreen();
  });

  it('lists an expense once while its entry is still queued after a lost response', async () => {
    const { event, mira, expense, path } = await createTestLedger();
    const app = await renderApp({ user: mira, path });
    await screen.findByText('Groceries');
    await app.setOnline(false);

    await outbox.enqueue(changeExpenseOperation, { action: 'create', eventId: event.id, expense });
    await app.restart();

    expect(await screen.findAllByText('Groceries')).toHaveLength(1);
  });

  it('keeps a rejected expense with the reason', async () => {
    const { mira, expense, path } = await createTestLedger();
    await renderApp({ user: mira, path });

    await enqueueInvalidExpense(expense);

    expect(await screen.findByText("The shares don't add up to the amount.")).toBeOnTheScreen();
    expect(screen.getByText('Ferry')).toBeOnTheScreen();
  });

  it('sends a rejected expense again after it is fixed', async () => {
    const { mira, expense, path } = await createTestLedger();
    await renderApp({ user: mira, path });
    await screen.findByText('Group total €90.00');
    await enqueueInvalidExpense(expense);

    await pressButton('Review');
    await pressButton('Edit and send again');
    await pressButton('Save expense');

    expect(await screen.findByText('Group total €180.01')).toBeOnTheScreen();
    expect(screen.queryByText('Not saved')).not.toBeOnTheScreen();
  });

  it("keeps a claimed guest's share when a rejected expense is fixed", async () => {
    const { event, mira, jonas, expense, path } = await createTestLedger();
    const guest = { id: randomUUID(), displayName: 'Oma' };
    await mira.api.post(`/events/${event.id}/guests`, guest);
    const { url } = await mira.api.get(`/events/${event.id}/guests/${guest.id}/claim-link`);
    await jonas.api.post(`/claims/${url.split('/claim/')[1]}/accept`);
    await renderApp({ user: mira, path });
    await screen.findByText('Group total €90.00');
    const splits = [mira, guest].map(({ id }) => ({ userId: id, amountMinor: 4500 }));
    await enqueueInvalidExpense({ ...expense, splits });

    await pressButton('Review');
    await pressButton('Edit and send again');
    await pressButton('Save expense');

    expect(await screen.findByText('−€75.00')).toBeOnTheScreen();
  });

  it('says that the balance does not count an unconfirmed payment', async () => {
    const { event, mira, jonas, path } = await createTestLedger();
    await createTestPayment(event, jonas, mira);

    await renderApp({ user: jonas, path });

    expect(await screen.findByText("1 payment isn't confirmed yet")).toBeOnTheScreen();
  });

  it('searches the cached expenses while offline', async () => {
    const { event, mira, path } = await createTestLedger();
    await createTestExpense(event, mira, { [mira.id]: 1800 }, { title: 'Fuel' });
    const app = await renderApp({ user: mira, path });
    await screen.findByText('Groceries');
    await app.setOnline(false);

    await pressButton('Search expenses');
    fireEvent.changeText(screen.getByLabelText('Search expenses'), 'fue');

    await waitFor(() => expect(screen.queryByText('Groceries')).not.toBeOnTheScreen());
    expect(screen.getByText('Fuel')).toBeOnTheScreen();
  });

  it('opens the figures behind a balance', async () => {
    const { jonas, path } = await createTestLedger();
    await renderApp({ user: jonas, path });

    fireEvent.press(await screen.findByText('+€60.00'));

    expect(await screen.findByText('+€90.00')).toBeOnTheScreen();
    expect(screen.getByText('lent €60.00')).toBeOnTheScreen();
  });

  it('shows the spending by category', async () => {
    const { mira, path } = await createTestLedger({ category: 'food' });
    await renderApp({ user: mira, path });

    await pressButton('More options');
    await pressButton('Spending');

    expect(await screen.findByText('Food and drink')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  it("shows the user's share of one month's spending", async () => {
    const { event, mira } = await createTestLedger({ date: '2026-06-30' });
    await createTestExpense(event, mira, { [mira.id]: 1800 }, { date: '2026-07-01' });
    await renderApp({ user: mira, path: `/events/${event.id}/spending` });

    fireEvent.press(await screen.findByRole('radio', { name: 'June 2026, €90.00' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Your share' }));

    expect(screen.getAllByText('€30.00')).toHaveLength(2);
  });

  it('shares the export as a CSV file with one byte order mark', async () => {
    const { mira, path } = await createTestLedger();
    const { device } = await renderApp({ user: mira, path });

    await pressButton('More options');
    await pressButton('Export as CSV');

    await waitFor(() => expect(device.sharing.shareTextFile).toHaveBeenCalled());
    expect(device.sharing.shareTextFile.mock.lastCall[0].content).toMatch(
      /^\ufeff"Date".*Groceries/s,
    );
  });

  it('offers a new guest in the split', async () => {
    const { mira, path } = await createTestLedger();
    await renderApp({ user: mira, path });
    await pressButton('More options');
    await pressButton(/Add a guest/);

    fireEvent.changeText(screen.getByLabelText("Guest's name"), 'Oma');
    await pressButton('Add guest');
    await screen.findByText('Oma was added');
    await pressButton('Add expense');

    expect(await screen.findByRole('checkbox', { name: /^Oma/ })).toBeChecked();
  });

  it('shows nothing of the event to a non-participant', async () => {
    const { path } = await createTestLedger();

    await renderApp({ user: await createTestUser('Noor'), path });

    await waitForErrorText('No longer available');
    expect(screen.queryByRole('button', { name: 'Add expense' })).toBeNull();
  });
});

describe('Expenses tab', () => {
  it('offers to create an event to a user without one', async () => {
    await renderApp({ user: await createTestUser('Noor'), path: '/expenses' });

    expect(await screen.findByRole('button', { name: 'Create an event' })).toBeOnTheScreen();
  });

  it('totals each currency separately', async () => {
    const { event, mira, jonas } = await createTestLedger();
    await createTestExpense(event, jonas, { [mira.id]: 5000 }, { currency: 'JPY' });

    await renderApp({ user: mira, path: '/expenses' });

    expect(await screen.findByText('€60.00')).toBeOnTheScreen();
    expect(screen.getByText('¥5,000')).toBeOnTheScreen();
  });

  it('confirms a payment that is waiting for the user', async () => {
    const { event, mira, jonas } = await createTestLedger();
    await createTestPayment(event, jonas, mira);
    await renderApp({ user: mira, path: '/expenses' });

    await pressButton('Confirm');

    expect(await screen.findByText("You're owed €30.00")).toBeOnTheScreen();
  });

  it("opens an event's expenses from its row", async () => {
    const { mira } = await createTestLedger();
    await renderApp({ user: mira, path: '/expenses' });

    fireEvent.press(await screen.findByText("You're owed €60.00"));

    expect(await screen.findByText('Group total €90.00')).toBeOnTheScreen();
  });

  it('shows a removed participant only their own debt', async () => {
    const { event, mira, jonas } = await createTestLedger();
    await mira.api.delete(`/events/${event.id}/participants/${jonas.id}`);
    await renderApp({ user: jonas, path: '/expenses' });

    fireEvent.press(await screen.findByText("You're no longer in this event"));

    expect(await screen.findByText('You pay Mira')).toBeOnTheScreen();
    expect(screen.queryByText(/Priya/)).toBeNull();
  });

  it('lets the user discard an expense that was rejected by an inaccessible event', async () => {
    const { expense } = await createTestLedger();
    await renderApp({ user: await createTestUser('Noor'), path: '/expenses' });
    await enqueueInvalidExpense(expense);

    await pressButton('Review');
    await pressButton('Discard');

    await waitFor(() => expect(screen.queryByText('Ferry')).not.toBeOnTheScreen());
  });
});
