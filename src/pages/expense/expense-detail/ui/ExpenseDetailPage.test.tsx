import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/support';
import { createTestLedger, createTestPayment } from '@test/support/test-expense';

async function openDetail(user, path) {
  const app = await renderApp({ user, path });
  await pressButton(/Groceries/);
  await screen.findByText('Split equally');
  return app;
}

async function changeAmount(amountText) {
  await pressButton('Edit expense');
  fireEvent.changeText(await screen.findByLabelText('Amount'), amountText);
  await pressButton('Save expense');
}

it('shows an offline edit at once and sends it on reconnect', async () => {
  const { mira, path } = await createTestLedger();
  const app = await openDetail(mira, path);
  await app.setOnline(false);

  await changeAmount('60');
  await screen.findAllByText('€20.00');
  await pressButton('Back');
  await app.setOnline(true);

  expect(await screen.findByText('Group total €60.00')).toBeOnTheScreen();
});

it('warns before it changes an amount that someone has settled', async () => {
  const { event, mira, jonas, path } = await createTestLedger();
  await createTestPayment(event, jonas, mira);
  await openDetail(mira, path);

  await changeAmount('60');

  expect(await screen.findByText('People have settled up since')).toBeOnTheScreen();
});

it('restores a deleted expense with Undo', async () => {
  const { mira, path } = await createTestLedger();
  await openDetail(mira, path);
  await pressButton('Delete expense');
  await screen.findByText('No expenses yet');

  await pressButton('Undo');

  expect(await screen.findByText('you lent €60.00')).toBeOnTheScreen();
});

it('offers no edit to a member who neither added nor paid it', async () => {
  const { jonas, path } = await createTestLedger();

  await openDetail(jonas, path);

  expect(screen.queryByRole('button', { name: 'Edit expense' })).not.toBeOnTheScreen();
});

it('stops a recurrence from the list of repeating expenses', async () => {
  const { event, mira } = await createTestLedger({ repeatInterval: 'month' });
  await openDetail(mira, `/events/${event.id}/repeating-expenses`);

  await pressButton('Stop');
  await pressButton('Stop repeating');

  await waitFor(() => expect(screen.queryByText('Repeats')).not.toBeOnTheScreen());
});
