import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker,
  mockEaseTo,
} from '@maplibre/maplibre-react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { registerDevice } from '@/shared/device';
import { MapView } from '@/shared/map';

import { nativeMapAdapters } from '.';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/asset' }) }),
  },
}));

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const easeTo = jest.fn();
  const createContainer = () => jest.fn(({ children }) => children);
  return {
    mockEaseTo: easeTo,
    Camera: jest.fn(function MockCamera({ ref }) {
      useImperativeHandle(ref, () => ({ easeTo }));
      return null;
    }),
    GeoJSONSource: createContainer(),
    Layer: createContainer(),
    Map: createContainer(),
    Marker: createContainer(),
  };
});

const MUNICH = { lat: 48, lng: 11 };
const SALZBURG = { lat: 47, lng: 13 };
const CAMERA = { kind: 'center', center: MUNICH, zoom: 8 };
const TRAIL = { id: 'mira', color: 'blue', segments: [[MUNICH, SALZBURG]] };

function getLastProps(component) {
  return component.mock.lastCall[0];
}

async function renderMap(props = {}) {
  const client = new QueryClient();
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>{children}</QueryClientProvider>
  );
  registerDevice(nativeMapAdapters);
  render(<MapView camera={CAMERA} {...props} />, { wrapper });
  await screen.findByText(/GeoNames/, {}, { timeout: 20_000 });
}

function emitMapEvent(name, nativeEvent) {
  act(() => getLastProps(NativeMap)[name]({ nativeEvent }));
}

beforeEach(() => jest.clearAllMocks());

it('passes a style whose URLs are all local files', async () => {
  await renderMap();

  const urls = JSON.stringify(getLastProps(NativeMap).mapStyle).match(/\w+:\/\/[^"]+/g);

  expect(new Set(urls)).toEqual(new Set(['file:///cache/asset', 'pmtiles://file:///cache/asset']));
});

it('starts at the camera, with the longitude first', async () => {
  await renderMap();

  expect(getLastProps(Camera).initialViewState).toEqual({
    center: [11, expect.closeTo(48)],
    zoom: 8,
  });
});

it('defers a camera move until the style has loaded', async () => {
  await renderMap();
  screen.rerender(<MapView camera={{ ...CAMERA, center: SALZBURG }} />);
  expect(mockEaseTo).not.toHaveBeenCalled();

  emitMapEvent('onDidFinishLoadingStyle');

  expect(mockEaseTo.mock.calls).toEqual([
    [{ center: [13, expect.closeTo(47)], zoom: 8, duration: 450 }],
  ]);
});

it('does not move again for a camera with equal values', async () => {
  await renderMap();
  emitMapEvent('onDidFinishLoadingStyle');

  screen.rerender(<MapView camera={{ ...CAMERA }} />);

  expect(mockEaseTo).toHaveBeenCalledTimes(1);
});

it('renders only the changed line again, with the same style', async () => {
  const otherTrail = { ...TRAIL, id: 'jonas' };
  await renderMap({ lines: [TRAIL, otherTrail] });
  const { mapStyle } = getLastProps(NativeMap);
  GeoJSONSource.mockClear();

  screen.rerender(
    <MapView
      camera={CAMERA}
      lines={[{ ...TRAIL }, { ...otherTrail, segments: [[SALZBURG, MUNICH]] }]}
    />,
  );

  expect(GeoJSONSource.mock.calls.map(([props]) => props.id)).toEqual(['solid-jonas']);
  expect(getLastProps(NativeMap).mapStyle).toBe(mapStyle);
});

it('omits a segment with one point', async () => {
  await renderMap({ lines: [{ ...TRAIL, segments: [[MUNICH], [MUNICH, SALZBURG]] }] });

  expect(getLastProps(GeoJSONSource).data.coordinates).toEqual([
    [
      [11, 48],
      [13, 47],
    ],
  ]);
});

it('inserts a line before a layer that the style has', async () => {
  await renderMap({ lines: [TRAIL] });

  const layerIds = getLastProps(NativeMap).mapStyle.layers.map((layer) => layer.id);

  expect(layerIds).toContain(getLastProps(Layer).beforeId);
});

it('forwards a press on a marker', async () => {
  const onPress = jest.fn();
  await renderMap({
    markers: [{ id: 'mira', label: 'Mira', position: MUNICH, view: <View />, onPress }],
  });

  getLastProps(Marker).onPress({ nativeEvent: {} });

  expect(onPress).toHaveBeenCalledWith();
});

it('reports a gesture but not a programmatic move', async () => {
  const onUserGesture = jest.fn();
  await renderMap({ onUserGesture });

  emitMapEvent('onRegionWillChange', { userInteraction: false });
  emitMapEvent('onRegionWillChange', { userInteraction: true });

  expect(onUserGesture).toHaveBeenCalledTimes(1);
});

it('updates the scale bar after a move', async () => {
  await renderMap();

  emitMapEvent('onRegionDidChange', { center: [0, 0], zoom: 10 });

  expect(screen.getByText('2 km')).toBeOnTheScreen();
});
