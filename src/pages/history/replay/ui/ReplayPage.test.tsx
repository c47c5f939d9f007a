import { fireEvent, screen } from '@testing-library/react-native';

import { createTestEvent, pressButton, renderApp } from '@test/support';
import { createPastTrip } from '@test/support/test-past-trip';

it("opens from the map of a past trip and plays to the end in the event's time zone", async () => {
  const { event, mira } = await createPastTrip();
  const { device } = await renderApp({ user: mira, path: `/events/${event.id}/map` });
  await pressButton('Replay');
  await screen.findByText('13:30');

  fireEvent.press(screen.getByRole('radio', { name: '4×' }));
  await pressButton('Play');

  await screen.findByLabelText('Play again');
  expect(screen.getByText('13:50')).toBeOnTheScreen();
  const { geometry } = device.map.listLines().find(({ id }) => id.endsWith(`recent-${mira.id}`));
  expect(geometry.coordinates[0].at(-1)).toEqual([11, 47.01439]);
});

it('seeks by a twentieth of the trip with a screen reader', async () => {
  const { event, mira } = await createPastTrip();
  await renderApp({ user: mira, path: `/events/${event.id}/replay` });
  const scrubber = await screen.findByRole('adjustable', { name: 'Time of the trip' });

  fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(scrubber).toHaveAccessibilityValue({ text: /13:31$/ });
});

it('shows the empty state for a trip without pings', async () => {
  const { event, organiser } = await createTestEvent({ memberNames: [] });

  await renderApp({ user: organiser, path: `/events/${event.id}/replay` });

  expect(await screen.findByText('Nothing to replay')).toBeOnTheScreen();
});
