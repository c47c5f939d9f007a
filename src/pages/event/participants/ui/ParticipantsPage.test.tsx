import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';
import { createPaidTestEvent } from '@test/support/paid-event';

async function openMemberMenu({ event, organiser }) {
  await renderApp({ user: organiser, path: `/events/${event.id}/participants` });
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

it('hands the event over', async () => {
  await openMemberMenu(await createTestEvent());

  await pressButton('Make organiser');
  await pressButton('Hand over');

  expect(await screen.findByText('Co-organiser')).toBeOnTheScreen();
});
