import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, pickDate, pressButton, renderApp } from '@test/support';

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens the form as Mira, in an event with Jonas and Priya, and enters an amount and a title. */
async function openForm({ amount = '100.00', title = 'Groceries' } = {}) {
  const { event, organiser, members } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });
  const app = await renderApp({ user: organiser, path: `/events/${event.id}/expenses` });
  await screen.findByText('No expenses yet');
  await pressButton('Add expense');
  await screen.findByLabelText('Amount');
  enterText('Amount', amount);
  enterText('Title', title);

  async function saveExpense() {
    await pressButton('Save expense');
    await screen.findByText(/^Group total/);
    const { items } = await organiser.api.get(`/events/${event.id}/expenses`);
    return items[0];
  }
  return { app, members, saveExpense };
}

it('acceptance 9: splits 100.00 into 33.34, 33.33 and 33.33 and updates the balances', async () => {
  const { saveExpense } = await openForm({ amount: '100.00' });

  const expense = await saveExpense();

  expect(expense.splits.map((split) => split.amountMinor)).toEqual([3334, 3333, 3333]);
  expect(screen.getByText('+€66.66')).toBeOnTheScreen();
  expect(screen.getAllByText('−€33.33')).toHaveLength(2);
});

it('previews the shares of the included people', async () => {
  await openForm({ amount: '86,41' });

  await pressControl('checkbox', /^Priya/);

  expect(screen.getByRole('checkbox', { name: 'You, €43.21' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Jonas, €43.20' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Priya, Not included' })).not.toBeChecked();
  expect(screen.getByText('Adds up to €86.41')).toBeOnTheScreen();
});

it('saves the picked payer, currency, category and date', async () => {
  const { members, saveExpense } = await openForm({ amount: '500' });
  await pressButton(/Paid by you/);
  await pressControl('radio', /Jonas/);
  await pressButton('Currency, EUR');
  await pressControl('radio', /JPY/);
  await pressButton('Category, Groceries');
  await pressControl('radio', 'Health');
  await pickDate('Date, Today', '2026-07-03');

  const expense = await saveExpense();

  expect(expense).toMatchObject({
    payerId: members[0].id,
    amountMinor: 500,
    currency: 'JPY',
    category: 'health',
    date: '2026-07-03',
  });
});

it('shows the amount that is left to assign in an exact split', async () => {
  await openForm();
  await pressControl('radio', 'Exact');

  enterText('Amount for Jonas', '99.99');

  expect(screen.getByText('€0.01 left to assign')).toBeOnTheScreen();
});

it('saves an exact split without the people who have no amount', async () => {
  const { members, saveExpense } = await openForm();
  await pressControl('radio', 'Exact');
  enterText('Amount for Jonas', '70');
  enterText('Amount for Priya', '30');

  const expense = await saveExpense();

  expect(expense.splits).toEqual([
    { userId: members[0].id, amountMinor: 7000 },
    { userId: members[1].id, amountMinor: 3000 },
  ]);
});

it('saves a split by shares with each shareCount', async () => {
  const { saveExpense } = await openForm();
  await pressControl('radio', 'Shares');
  await pressButton('Increase shares for Jonas');

  const expense = await saveExpense();

  expect(expense.splits).toMatchObject([
    { shareCount: 1, amountMinor: 2500 },
    { shareCount: 2, amountMinor: 5000 },
    { shareCount: 1, amountMinor: 2500 },
  ]);
});

async function convertFromYen() {
  await pressButton('Currency, EUR');
  await pressControl('radio', /JPY/);
  await pressControl('switch', /Convert to EUR/);
  enterText('1 JPY in EUR', '0.0062');
}

it('converts at a typed rate and keeps the original amount', async () => {
  const { saveExpense } = await openForm({ amount: '10000' });
  await convertFromYen();

  expect(await saveExpense()).toMatchObject({
    amountMinor: 6200,
    currency: 'EUR',
    originalAmountMinor: 10_000,
    originalCurrency: 'JPY',
  });
});

it('converts an edited amount at the rate of the saved expense', async () => {
  const { saveExpense } = await openForm({ amount: '1000' });
  await convertFromYen();
  await saveExpense();
  await pressButton(/^Groceries/);
  await pressButton('Edit expense');

  fireEvent.changeText(await screen.findByLabelText('Amount'), '10000');

  expect(screen.getByText(/^Adds up to/)).toHaveTextContent('Adds up to €62.00');
});

it('offers the last rate for the next expense in that currency', async () => {
  const { saveExpense } = await openForm({ amount: '10000' });
  await convertFromYen();
  await saveExpense();

  await pressButton('Add expense');
  await pressButton('Currency, EUR');
  await pressControl('radio', /JPY/);

  expect(screen.getByLabelText('1 JPY in EUR')).toHaveDisplayValue('0.0062');
});

it("lists the last expense's currency before the common ones", async () => {
  const { saveExpense } = await openForm({ amount: '10000' });
  await convertFromYen();
  await saveExpense();

  await pressButton('Add expense');
  await pressButton('Currency, EUR');

  const options = await screen.findAllByRole('radio', { name: /JPY|USD/ });
  expect(options[0]).toHaveTextContent(/^JPY/);
});

it('starts a repeating expense', async () => {
  const { saveExpense } = await openForm();
  await pressButton(/^Repeat/);
  await pressControl('radio', 'Every month');

  const expense = await saveExpense();

  expect(expense.recurrenceId).toBe(expense.id);
});

it('shows the cause beside each invalid field', async () => {
  await openForm({ amount: '12.3456', title: ' ' });

  await pressButton('Save expense');

  expect(await screen.findByText('EUR amounts have at most 2 decimals.')).toBeOnTheScreen();
  expect(screen.getByText('Say what it was for.')).toBeOnTheScreen();
});

it('asks before it discards what was typed', async () => {
  await openForm();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps an expense saved offline across a restart and sends it on reconnect', async () => {
  const { app } = await openForm();
  await app.setOnline(false);
  await pressButton('Save expense');
  await screen.findByText('Waiting to send');

  await app.restart();
  await screen.findByText('Waiting to send');
  await app.setOnline(true);

  expect(await screen.findByText('you lent €66.66')).toBeOnTheScreen();
  expect(screen.getAllByText('Groceries')).toHaveLength(1);
});
