import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestEvent, renderApp } from '@test/support';

it('removes a participant after a confirmation', async () => {
  const { event, organiser } = await createTestEvent();
  await renderApp({ user: organiser, path: `/events/${event.id}/participants` });

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Jonas' }));
  fireEvent.press(await screen.findByLabelText('Remove'));

  await screen.findByText('Jonas was removed');
  await waitFor(() => expect(screen.queryByText('Jonas')).not.toBeOnTheScreen());
});

it('offers a member no removal', async () => {
  const { event, members } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });

  await renderApp({ user: members[0], path: `/events/${event.id}/participants` });

  await screen.findByText('Priya');
  expect(screen.queryByText('Remove')).not.toBeOnTheScreen();
});
