import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, renderApp } from '@test/support';

it('acceptance 1: offers Create and Plan with assistant to a new account', async () => {
  await renderApp({ user: await createTestUser('Noor') });

  expect(await screen.findByText('Plan something')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan with assistant' })).toBeOnTheScreen();
});

it('updates the unread count of a card when a message arrives', async () => {
  const { event, organiser, members } = await createTestEvent();
  await renderApp({ user: organiser });
  await screen.findByText('Alps road trip');

  const message = { id: randomUUID(), kind: 'text', body: 'Leaving in ten' };
  await members[0].api.post(`/chats/${event.chatId}/messages`, message);

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

it('updates the balance of a card when an expense is added', async () => {
  const { event, organiser, members } = await createTestEvent();
  await renderApp({ user: members[0] });
  await screen.findByText('Alps road trip');

  await organiser.api.post(`/events/${event.id}/expenses`, {
    id: randomUUID(),
    payerId: organiser.id,
    amountMinor: 3000,
    currency: 'EUR',
    title: 'Fuel',
    splitMode: 'exact',
    splits: [{ userId: members[0].id, amountMinor: 3000 }],
    date: '2027-01-15',
  });

  expect(await screen.findByText('You owe €30.00')).toBeOnTheScreen();
});

it('opens a listed event offline that was never opened before', async () => {
  const meetup = { label: 'Central Station', lat: 48.14, lng: 11.56 };
  const { organiser } = await createTestEvent({ meetup });
  const app = await renderApp({ user: organiser });
  const card = await screen.findByText('Alps road trip');
  await app.setOnline(false);

  fireEvent.press(card);

  expect(await screen.findByText('Central Station')).toBeOnTheScreen();
});
