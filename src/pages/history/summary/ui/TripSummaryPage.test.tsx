import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '@test/support';
import { createPastTrip } from '@test/support/test-past-trip';

it("opens from an ended event and shows each member's figures", async () => {
  const { event, mira } = await createPastTrip();
  await renderApp({ user: mira, path: `/events/${event.id}` });

  await pressButton('Summary');

  expect(await screen.findAllByText('1.6 km')).toHaveLength(2);
  expect(screen.getByText('20 min · 400 m up')).toBeOnTheScreen();
  expect(screen.getByText('800 m')).toBeOnTheScreen();
});

it('omits the figures that are zero', async () => {
  const { event, mira } = await createPastTrip();

  await renderApp({ user: mira, path: `/events/${event.id}/summary` });

  await screen.findByText('Moving time');
  expect(screen.queryByText(/^(Photos|Spent together)$/)).not.toBeOnTheScreen();
});

it('shares the card as a picture', async () => {
  const { event, mira } = await createPastTrip();
  const { device } = await renderApp({ user: mira, path: `/events/${event.id}/summary` });

  await pressButton('Share as a picture');

  await waitFor(() =>
    expect(device.sharing.shareLocalFile).toHaveBeenCalledWith(
      'file:///cache/view.png',
      'image/png',
    ),
  );
});

it('reports a failed capture', async () => {
  const { event, mira } = await createPastTrip();
  const { device } = await renderApp({ user: mira, path: `/events/${event.id}/summary` });
  device.captureView.mockRejectedValue(new Error('the view has no size'));

  await pressButton('Share as a picture');

  expect(await screen.findByText('The picture couldn’t be shared. Try again.')).toBeOnTheScreen();
});
