import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { createTimeoutError } from '@/shared/api';
import { createTestEvent, pressButton, renderApp } from '@test/support';

const MARIENPLATZ = { label: 'Marienplatz', lat: 48.137, lng: 11.575 };
const BOSTON = { label: 'Boston', lat: 42.36, lng: -71.06 };

const requestSpy = jest.spyOn(axios, 'request');

/** Opens the sheet of a place field in the form that edits an event. */
async function openPlaceSheet(fieldName, eventOverrides = {}) {
  const { event, organiser } = await createTestEvent({ memberNames: [], ...eventOverrides });
  const app = await renderApp({ user: organiser, path: `/event-form/${event.id}` });
  await pressButton(fieldName);
  return { app, fetchEvent: () => organiser.api.get(`/events/${event.id}`) };
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search for a town or city'), query);
}

async function submitSpotLabel(label) {
  fireEvent.changeText(screen.getByLabelText('Name of the spot'), label);
  await pressButton('Use this place');
}

describe('search', () => {
  it('shows the selected town in the field and closes the sheet', async () => {
    await openPlaceSheet(/^Starting from/);
    typeQuery('innsb');

    await pressButton('Innsbruck, Tyrol, Austria');

    expect(await screen.findByLabelText('Starting from, Innsbruck')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search for a town or city')).toBeNull();
  });

  it('sends no request for the intermediate text of fast typing', async () => {
    await openPlaceSheet(/^Starting from/);
    requestSpy.mockClear();

    ['z', 'ze', 'zer', 'zerm'].forEach(typeQuery);
    await screen.findByText('Zermatt');

    const queries = requestSpy.mock.calls.flatMap(([{ params }]) => params?.query ?? []);
    expect(queries).toEqual(['z', 'zerm']);
  });

  it('lists the towns close to `near` first', async () => {
    await openPlaceSheet(/^Meetup point/, { origin: BOSTON });

    typeQuery('Cambridge');

    const [firstRow] = await screen.findAllByRole('button', { name: /^Cambridge/ });
    expect(firstRow).toHaveAccessibleName('Cambridge, Massachusetts, United States');
  });

  it('shows a loading state before the first results', async () => {
    await openPlaceSheet(/^Starting from/);

    typeQuery('Zermatt');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows an empty state when nothing matches', async () => {
    await openPlaceSheet(/^Starting from/);

    typeQuery('zzqqxx');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
  });

  it('repeats a failed search on Retry', async () => {
    await openPlaceSheet(/^Starting from/);
    const interceptorId = axios.interceptors.request.use((request) =>
      request.url === '/places' ? Promise.reject(createTimeoutError()) : request,
    );
    typeQuery('Zermatt');
    await screen.findByText("Couldn't search places");
    axios.interceptors.request.eject(interceptorId);

    await pressButton('Retry');

    expect(await screen.findByText('Zermatt')).toBeOnTheScreen();
  });

  it('shows an offline state, and the results after reconnecting', async () => {
    const { app } = await openPlaceSheet(/^Starting from/);
    await app.setOnline(false);
    typeQuery('Zermatt');
    await screen.findByText(/Place search needs a connection/);

    await app.setOnline(true);

    expect(await screen.findByText('Zermatt')).toBeOnTheScreen();
  });
});

describe('isExact', () => {
  it('stores the edited label at the position of the town', async () => {
    const { fetchEvent } = await openPlaceSheet(/^Meetup point/);
    typeQuery('Munich');
    await pressButton('Munich, Bavaria, Germany');

    await submitSpotLabel(' Marienplatz ');
    await pressButton(/^Save/);

    await waitFor(async () => expect((await fetchEvent()).meetup).toEqual(MARIENPLATZ));
  });

  it('suggests a query that names a spot as the label', async () => {
    await openPlaceSheet(/^Meetup point/);
    typeQuery('Munich Central Station');

    await pressButton('Munich, Bavaria, Germany');

    expect(screen.getByLabelText('Name of the spot')).toHaveDisplayValue('Munich Central Station');
  });

  it('renames the current place without a search', async () => {
    await openPlaceSheet(/^Meetup point/, { meetup: MARIENPLATZ });

    await submitSpotLabel('Fish fountain');

    expect(await screen.findByLabelText('Meetup point, Fish fountain')).toBeOnTheScreen();
  });

  it('rejects a blank label', async () => {
    await openPlaceSheet(/^Meetup point/, { meetup: MARIENPLATZ });

    await submitSpotLabel('  ');

    expect(screen.getByText('Enter a name for this spot.')).toBeOnTheScreen();
  });

  it('removes the current place', async () => {
    await openPlaceSheet(/^Meetup point/, { meetup: MARIENPLATZ });

    await pressButton('Remove Marienplatz');

    expect(await screen.findByLabelText('Meetup point, Optional')).toBeOnTheScreen();
  });
});

describe('map pin', () => {
  const PIN_VIEWPORT = { center: { lat: 47.263, lng: 11.401 }, zoom: 12 };

  async function movePin(app, buttonName) {
    await pressButton(buttonName);
    await screen.findByTestId('map-canvas');
    await act(async () => undefined);
    act(() => app.device.map.panTo(PIN_VIEWPORT));
  }

  it('stores the position of the pin with the name of the nearest town', async () => {
    const { app, fetchEvent } = await openPlaceSheet(/^Meetup point/);
    await movePin(app, 'Drop a pin on the map');
    await screen.findByText('Innsbruck');

    await pressButton('Drop pin here');
    await pressButton('Use this place');
    await pressButton(/^Save/);

    await waitFor(async () =>
      expect((await fetchEvent()).meetup).toEqual({ label: 'Innsbruck', ...PIN_VIEWPORT.center }),
    );
  });

  it('keeps the label of a place whose pin is moved', async () => {
    const { app } = await openPlaceSheet(/^Meetup point/, { meetup: MARIENPLATZ });
    await movePin(app, 'Move the pin');

    await pressButton('Drop pin here');

    expect(await screen.findByLabelText('Name of the spot')).toHaveDisplayValue('Marienplatz');
  });
});

describe('Use my location', () => {
  it('selects the nearest town', async () => {
    const { app } = await openPlaceSheet(/^Starting from/);
    app.device.location.access = 'foreground';
    app.device.location.position = { lat: 47.263, lng: 11.401, accuracyM: 10 };

    await pressButton('Use my location');

    expect(await screen.findByLabelText('Starting from, Innsbruck')).toBeOnTheScreen();
  });

  it('offers Settings when the permission is denied', async () => {
    const { app } = await openPlaceSheet(/^Starting from/);
    app.device.location.access = 'denied';

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });
});
