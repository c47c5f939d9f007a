import { screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';

async function listInvites(user, event) {
  const { items } = await user.api.get(`/events/${event.id}/invites`);
  return items;
}

it('creates a link and shares it', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  const { device } = await renderApp({ user: organiser, path: `/events/${event.id}/invite` });

  await pressButton('Create link');
  await pressButton('Share link');

  const [invite] = await listInvites(organiser, event);
  expect(device.sharing.shareText).toHaveBeenCalledWith(
    `Join “Alps road trip” on Wayfolk: ${invite.url}`,
  );
});

it('publishes a draft, and then offers a link', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [], status: 'draft' });
  await renderApp({ user: organiser, path: `/events/${event.id}/invite` });

  await pressButton('Publish');

  expect(await screen.findByText('Create link')).toBeOnTheScreen();
});

it('opens the form of an ended event to change its end', async () => {
  const pastDates = { startAt: '2020-05-01T07:00:00Z', endAt: '2020-05-03T16:00:00Z' };
  const { event, organiser } = await createTestEvent({ memberNames: [], ...pastDates });
  await renderApp({ user: organiser, path: `/events/${event.id}/invite` });

  await pressButton('Change the end date');

  expect(await screen.findByLabelText(/^End date, Sun 3 May 2020/)).toBeOnTheScreen();
});

it('lets a member copy the link but not revoke it', async () => {
  const { event, members } = await createTestEvent();
  const { device } = await renderApp({ user: members[0], path: `/events/${event.id}/invite` });

  await pressButton('Copy link');

  const [invite] = await listInvites(members[0], event);
  expect(await device.clipboard.readText()).toBe(invite.url);
  expect(screen.queryByText('Revoke link')).not.toBeOnTheScreen();
});

it('revokes the link after a confirmation', async () => {
  const { event, organiser } = await createTestEvent();
  await renderApp({ user: organiser, path: `/events/${event.id}/invite` });

  await pressButton('Revoke link');
  await pressButton('Revoke');

  await screen.findByText('Create link');
  expect(await listInvites(organiser, event)).toEqual([]);
});
