import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createTestEvent,
  createTestUser,
  joinTestEvent,
  pressButton,
  renderApp,
  waitForErrorText,
} from '@test/support';
import { createPaidTestEvent } from '@test/support/paid-event';

it('shows a member the role labels and no organiser actions', async () => {
  const { event, members } = await createTestEvent({ type: 'family' });

  await renderApp({ user: members[0], path: `/events/${event.id}` });

  expect(await screen.findByText('Family member')).toBeOnTheScreen();
  expect(screen.getByText('Mira is the organiser')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Manage)/ })).not.toBeOnTheScreen();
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

  await waitForErrorText('No longer available');
});

it('returns to Home from an event that is not available', async () => {
  const { event } = await createTestEvent();
  await renderApp({ user: await createTestUser('Priya'), path: `/events/${event.id}` });

  await pressButton('Go back');

  expect(await screen.findByText('Plan something')).toBeOnTheScreen();
});

it('publishes a draft', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [], status: 'draft' });
  await renderApp({ user: organiser, path: `/events/${event.id}` });

  await pressButton('Publish');

  await screen.findByText(/^Published/);
  expect(await organiser.api.get(`/events/${event.id}`)).toMatchObject({ status: 'published' });
});

it('leads from the paid draft of an unverified organiser to verification', async () => {
  const draft = { memberNames: [], status: 'draft', isPaid: true, priceMinor: 5000 };
  const { event, organiser } = await createTestEvent(draft);
  await renderApp({ user: organiser, path: `/events/${event.id}` });

  await pressButton('Verify');

  expect(await screen.findByLabelText('Legal name')).toBeOnTheScreen();
});

it('shows a person their refund status, also after their removal', async () => {
  const { event, organiser, members } = await createPaidTestEvent();
  const path = `/events/${event.id}/participants/${members[0].id}`;
  await organiser.api.put(`${path}/refund`, { amountMinor: 4000, status: 'refundPending' });
  await renderApp({ user: members[0], path: `/events/${event.id}` });
  await screen.findByText('Refund pending');

  await organiser.api.put(`${path}/refund`, { amountMinor: 4000, status: 'refunded' });

  await screen.findByText("You're no longer going");
  expect(screen.getByText('€40.00 returned')).toBeOnTheScreen();
});

describe('the menu', () => {
  async function chooseAction(user, event, name) {
    const app = await renderApp({ user, path: `/events/${event.id}` });
    await pressButton('More options');
    await pressButton(name);
    return app;
  }

  it('shares the calendar file', async () => {
    const { event, members } = await createTestEvent();

    const { device } = await chooseAction(members[0], event, 'Add to calendar');

    await waitFor(() =>
      expect(device.sharing.shareTextFile).toHaveBeenCalledWith({
        fileName: 'Alps-road-trip.ics',
        mimeType: 'text/calendar',
        content: expect.stringContaining('SUMMARY:Alps road trip'),
      }),
    );
  });

  it('lets a member leave', async () => {
    const { event, members } = await createTestEvent();
    await chooseAction(members[0], event, 'Leave event');

    fireEvent.press(await screen.findByLabelText('Leave event'));

    expect(await screen.findByText('Plan something')).toBeOnTheScreen();
  });

  it('offers to cancel an event that cannot be deleted', async () => {
    const { event, organiser } = await createPaidTestEvent();
    await chooseAction(organiser, event, 'Delete event');
    fireEvent.press(await screen.findByLabelText('Delete event'));

    await pressButton('Cancel it instead');
    fireEvent.press(await screen.findByLabelText('Cancel event'));

    expect(await screen.findByText(/^This event was cancelled/)).toBeOnTheScreen();
  });
});
