import { screen } from '@testing-library/react-native';

import { createFakeDevice } from '../fakes';
import { renderApp } from './render-app';
import { createTestEvent } from './test-api';

/** Switches the user's sharing on an hour ago, and uploads a ping that is `ageS` seconds old. */
export async function sendTestPing(user, event, { ageS = 0, ...overrides } = {}) {
  const getInstant = (offsetS) => new Date(Date.now() - offsetS * 1000).toISOString();
  if (!user.isSharing) {
    await user.api.put(`/events/${event.id}/location-sharing`, {
      isSharing: true,
      mode: 'drive',
      at: getInstant(3600),
    });
    user.isSharing = true;
  }
  const ping = {
    lat: 48.1374,
    lng: 12,
    accuracyM: 8,
    mode: 'drive',
    at: getInstant(ageS),
    ...overrides,
  };
  await user.api.post(`/events/${event.id}/pings`, { pings: [ping] });
}

/** Opens Mira's Live Map of a road trip with Jonas and Priya. `arrange` runs before the app starts. */
export async function renderLiveMap(arrange = () => undefined) {
  const {
    event,
    organiser: mira,
    members: [jonas, priya],
  } = await createTestEvent({ memberNames: ['Jonas', 'Priya'] });
  const trip = { event, mira, jonas, priya, device: createFakeDevice() };
  await arrange(trip);
  const app = await renderApp({ user: mira, device: trip.device, path: `/events/${event.id}/map` });
  await screen.findByText('Priya');
  return { ...trip, ...app };
}
