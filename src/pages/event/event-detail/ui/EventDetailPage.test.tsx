import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, createTestUser, joinTestEvent, renderApp } from '@test/support';

it('shows a member the role labels and no organiser actions', async () => {
  const { event, members } = await createTestEvent({ type: 'family' });

  await renderApp({ user: members[0], path: `/events/${event.id}` });

  expect(await screen.findByText('Family member')).toBeOnTheScreen();
  expect(screen.getByText('Mira is the organiser')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Manage)$/ })).not.toBeOnTheScreen();
});

it('shows a participant who joins while the screen is open', async () => {
  const { event, organiser } = await createTestEvent();
  await renderApp({ user: organiser, path: `/events/${event.id}` });
  await screen.findByText('Jonas');

  await joinTestEvent(event, organiser, await createTestUser('Priya'));

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

it('hides the event as soon as the user is removed', async () => {
  const { event, organiser, members } = await createTestEvent();
  await renderApp({ user: members[0], path: `/events/${event.id}` });
  await screen.findByText('Mira is the organiser');

  await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('publishes a draft', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [], status: 'draft' });
  await renderApp({ user: organiser, path: `/events/${event.id}` });

  fireEvent.press(await screen.findByRole('button', { name: 'Publish' }));

  await screen.findByText(/^Published/);
  expect(await organiser.api.get(`/events/${event.id}`)).toMatchObject({ status: 'published' });
});
