import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';

/** Mira's group has Jonas, who is not in her second event. */
async function createGroup() {
  const { event, organiser, members } = await createTestEvent();
  const group = await organiser.api.post('/groups', {
    id: randomUUID(),
    name: 'Hikers',
    memberIds: [members[0].id],
  });
  const secondEvent = await organiser.api.post('/events', {
    ...event,
    id: randomUUID(),
    title: 'Dolomites',
  });
  return { group, secondEvent, owner: organiser, member: members[0] };
}

it("creates a group from an event's people", async () => {
  const { event, organiser } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });
  await renderApp({ user: organiser, path: `/events/${event.id}` });
  await pressButton('More options');
  await pressButton('Save these people as a group');
  fireEvent.changeText(await screen.findByLabelText('Group name'), 'Hikers');

  await pressButton('Save group');

  await screen.findByText('Group saved');
  expect((await organiser.api.get('/groups')).items).toMatchObject([
    { name: 'Hikers', memberCount: 3 },
  ]);
});

it('lets the owner remove a member', async () => {
  await renderApp({ user: (await createGroup()).owner, path: '/groups' });
  await pressButton(/^Hikers/);
  await pressButton('Edit group');

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Jonas' }));
  await pressButton('Save group');

  expect(await screen.findByText('1 person')).toBeOnTheScreen();
});

it('lets a member leave', async () => {
  await renderApp({ user: (await createGroup()).member, path: '/groups' });
  await pressButton(/^Hikers/);

  await pressButton('Leave group');
  await pressButton('Leave');

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

it('invites a group to an event', async () => {
  const { secondEvent, owner, member } = await createGroup();
  await renderApp({ user: owner, path: `/events/${secondEvent.id}/invite` });

  await pressButton('Invite Hikers');

  await screen.findByText('Invited');
  expect((await member.api.get('/me/invites')).items).toMatchObject([{ title: 'Dolomites' }]);
});

it("shows a group's invite on the Events tab", async () => {
  const { group, secondEvent, owner, member } = await createGroup();
  await renderApp({ user: member });
  await screen.findByText('Alps road trip');

  await owner.api.post(`/events/${secondEvent.id}/invites`, {
    id: randomUUID(),
    targetGroupId: group.id,
  });
  fireEvent.press(await screen.findByText(/Mira invited you/));

  expect(await screen.findByRole('button', { name: 'Join event' })).toBeOnTheScreen();
});
