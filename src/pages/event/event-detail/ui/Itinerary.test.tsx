import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getGetPlanQueryKey, queryClient } from '@/shared/api';
import { pressButton, renderApp } from '@test/support';
import { createPlannedEvent } from '@test/support/test-plan';

async function openEvent(overrides) {
  const { event, organiser, members } = await createPlannedEvent(overrides);
  const app = await renderApp({ user: members[0], path: `/events/${event.id}` });
  await screen.findByText('Dachau');
  return { ...app, event, organiser };
}

it('joins the stops of a day with a distance and a duration', async () => {
  await openEvent();

  expect(screen.getByText(/^\d+ km · about \d+ min$/)).toBeOnTheScreen();
});

it("shows a day on the event's own clock", async () => {
  await openEvent({ timezone: 'Asia/Bangkok', startAt: '2040-02-29T20:00:00Z' });

  fireEvent.press(screen.getByRole('radio', { name: 'Day 2, Fri 2 Mar 2040' }));

  expect(await screen.findByText('Starts at 09:00')).toBeOnTheScreen();
});

it('marks a trek as not for navigation', async () => {
  await openEvent({ type: 'trek' });

  expect(screen.getByText(/approximate and not for navigation/)).toBeOnTheScreen();
});

it("shows the organiser's change without a refresh", async () => {
  const { event, organiser } = await openEvent();
  const days = [{ dayOffset: 0, startTime: '09:00', stops: [], notes: 'Bring boots' }];

  await organiser.api.patch(`/events/${event.id}`, { plan: { days, agenda: [] } });

  expect(await screen.findByText('Bring boots')).toBeOnTheScreen();
});

it('shows the plan of an event that was never opened while offline', async () => {
  const { event, members } = await createPlannedEvent();
  const app = await renderApp({ user: members[0] });
  await waitFor(() => expect(queryClient.getQueryData(getGetPlanQueryKey(event.id))).toBeDefined());
  await app.setOnline(false);

  await app.restart(`/events/${event.id}`);

  expect(await screen.findByText('Dachau')).toBeOnTheScreen();
});

it('returns to the whole route after the user pans the route map', async () => {
  const { device } = await openEvent();
  await pressButton('View route on map');
  await screen.findByLabelText('Stop 2, Dachau');
  act(() => device.map.panTo({ center: { lat: 0, lng: 0 }, zoom: 3 }));

  await pressButton('Show the whole route');

  await waitFor(() => expect(device.map.getTargetViewport().center.lng).toBeCloseTo(11.5, 0));
});
