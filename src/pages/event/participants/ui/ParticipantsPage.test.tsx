import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';
import { createPaidTestEvent } from '@test/support/paid-event';

function openParticipants({ event, organiser }) {
  return renderApp({ user: organiser, path: `/events/${event.id}/participants` });
}

async function openMemberMenu(testEvent) {
  await openParticipants(testEvent);
  await pressButton(/^Jonas/);
}

it('acceptance 6: offers Remove and no Refund in a free event', async () => {
  await openMemberMenu(await createTestEvent());
  await screen.findByText('Remove');
  expect(screen.queryByText(/^(Refund|Record payment)$/)).not.toBeOnTheScreen();

  await pressButton('Remove');
  await pressButton('Remove Jonas');

  expect(await screen.findByText('No longer going')).toBeOnTheScreen();
});

it('acceptance 6: shows a refund as pending, then as refunded and removed', async () => {
  await openMemberMenu(await createPaidTestEvent());

  await pressButton('Refund');
  await pressButton('Start refund');
  fireEvent.press(await screen.findByText('Refund pending'));
  await pressButton('Mark as refunded');
  await pressButton('Refund sent');

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
  expect(screen.getByText('No longer going')).toBeOnTheScreen();
});

it('names the limit of a refund', async () => {
  await openMemberMenu(await createPaidTestEvent());
  await pressButton('Refund');

  fireEvent.changeText(await screen.findByLabelText('Refund amount'), '50,01');
  await pressButton('Start refund');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to €50.00/);
});

it('updates the totals after a part payment', async () => {
  await openMemberMenu(await createPaidTestEvent({ amountPaidMinor: 0 }));
  await pressButton('Record payment');

  fireEvent.changeText(await screen.findByLabelText('Amount paid'), '20');
  await pressButton('Save');

  expect(await screen.findByText('€30.00 outstanding')).toBeOnTheScreen();
});

it('records the full price with one press', async () => {
  await openParticipants(await createPaidTestEvent({ amountPaidMinor: 0 }));

  await pressButton('Mark paid: Jonas');

  expect(await screen.findByText('Member · €50.00 paid')).toBeOnTheScreen();
});

it('restores a part payment when Mark paid is undone', async () => {
  await openParticipants(await createPaidTestEvent({ amountPaidMinor: 2000 }));
  await pressButton('Mark paid: Jonas');
  await screen.findByText('Member · €50.00 paid');

  await pressButton('Undo');

  expect(await screen.findByText('Member · €30.00 left to pay')).toBeOnTheScreen();
});

it('filters by outstanding fee', async () => {
  await openParticipants(await createPaidTestEvent({ amountPaidMinor: 2000 }));

  fireEvent.press(await screen.findByRole('radio', { name: '1 to pay' }));

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  expect(screen.queryByText('Mira (you)')).not.toBeOnTheScreen();
});

it('searches a long list by name, ignoring diacritics', async () => {
  const memberNames = [...'ABCDEFGHIJK', 'Élodie'];
  await openParticipants(await createTestEvent({ memberNames }));

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'elo');

  expect(await screen.findByText('Élodie')).toBeOnTheScreen();
  expect(screen.queryByText('Mira (you)')).not.toBeOnTheScreen();
});

it('transfers the ownership', async () => {
  await openMemberMenu(await createTestEvent());

  await pressButton('Make organiser');
  await pressButton('Hand over');

  expect(await screen.findByText('Co-organiser')).toBeOnTheScreen();
});
