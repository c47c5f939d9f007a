import { screen, waitFor } from '@testing-library/react-native';
import { XMLParser } from 'fast-xml-parser';

import { pressButton, renderApp } from '@test/support';
import { renderLiveMap } from '@test/support/test-location';
import { createPastTrip } from '@test/support/test-past-trip';

const GPX = `<gpx version="1.0"><wpt lat="47.1" lon="11.1"><name>Hut</name></wpt>
  <rte><rtept lat="47" lon="11"/><rtept lat="47.1" lon="11.1"/></rte></gpx>`;

async function importFile(device, overrides = {}) {
  const file = {
    fileName: 'ridge.gpx',
    byteCount: GPX.length,
    readText: jest.fn(async () => GPX),
    ...overrides,
  };
  device.documentPicker.pickDocument.mockResolvedValue(file);
  await pressButton('GPX files');
  await pressButton(/Import a route/);
  return file;
}

it('acceptance 12: exports a past trip with a track point for each ping', async () => {
  const { event, jonas } = await createPastTrip({ title: 'Hut & <ridge>' });
  const { device } = await renderApp({ user: jonas, path: `/events/${event.id}/map` });

  await pressButton('GPX files');
  await pressButton(/Export GPX/);

  await waitFor(() => expect(device.sharing.shareTextFile).toHaveBeenCalled());
  const [{ fileName, content }] = device.sharing.shareTextFile.mock.lastCall;
  const { gpx } = new XMLParser().parse(content);
  expect(fileName).toBe('Hut & <ridge>.gpx');
  expect(gpx.metadata.name).toBe('Hut & <ridge>');
  expect(gpx.trk.map(({ name, trkseg }) => [name, trkseg.trkpt.length])).toEqual([
    ['Mira', 41],
    ['Jonas', 21],
  ]);
});

it('shows an imported route after a restart without a connection', async () => {
  const app = await renderLiveMap();
  await importFile(app.device);
  await screen.findByText('Route imported');
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByLabelText('Hut')).toBeOnTheScreen();
  expect(app.device.map.listLines()[0].geometry.coordinates).toEqual([
    [
      [11, 47],
      [11.1, 47.1],
    ],
  ]);
});

it('removes the imported route after a confirmation', async () => {
  const { device } = await renderLiveMap();
  await importFile(device);
  await screen.findByText('Route imported');

  await pressButton('GPX files');
  await pressButton(/Remove the route/);
  await pressButton('Remove');

  await screen.findByText('Route removed');
  await waitFor(() => expect(device.map.listLines().length).toBe(0));
});

it('refuses a file above 10 MB without reading it', async () => {
  const { device } = await renderLiveMap();

  const file = await importFile(device, { byteCount: 10 * 1024 * 1024 + 1 });

  expect(await screen.findByText('This file is larger than the limit of 10 MB.')).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});
