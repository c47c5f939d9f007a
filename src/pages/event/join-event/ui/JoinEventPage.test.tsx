import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import {
  createTestEvent,
  createTestUser,
  pressButton,
  renderApp,
  waitForErrorText,
} from '@test/support';

async function openInvite({ event, organiser }, user) {
  const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
  await renderApp({ user, path: `/join/${invite.token}` });
}

it('joins the event and opens it', async () => {
  await openInvite(await createTestEvent(), await createTestUser('Noor'));

  await pressButton('Join event');

  expect(await screen.findByText('Noor (you)')).toBeOnTheScreen();
});

it('acceptance 3: shows "Invite expired" for an event that ended yesterday', async () => {
  const user = await createTestUser('Noor');
  const testEvent = await createTestEvent({
    memberNames: [],
    startAt: dayjs().subtract(3, 'day').toISOString(),
    endAt: dayjs().subtract(1, 'day').toISOString(),
  });

  await openInvite(testEvent, user);

  await waitForErrorText('Invite expired');
  expect((await user.api.get('/events')).items).toEqual([]);
});

it('shows "Event full" for an event without a free place', async () => {
  await openInvite(await createTestEvent({ capacity: 2 }), await createTestUser('Noor'));

  expect(await screen.findByText('Event full')).toBeOnTheScreen();
});

it('offers a participant of a full event to open it', async () => {
  const testEvent = await createTestEvent({ capacity: 2 });

  await openInvite(testEvent, testEvent.members[0]);

  expect(await screen.findByRole('button', { name: 'Open event' })).toBeOnTheScreen();
});

it('tells a removed participant why they cannot join', async () => {
  const { event, organiser, members } = await createTestEvent();
  await organiser.api.delete(`/events/${event.id}/participants/${members[0].id}`);
  await openInvite({ event, organiser }, members[0]);

  await pressButton('Join event');

  await waitForErrorText("You can't rejoin");
});
