import { separateMarkers } from './separate-markers';

/** At this zoom, one point is 0.01 degrees. */
const VIEWPORT = { center: { lat: 0, lng: 0 }, zoom: Math.log2(36_000 / 512) };
const FRAME = { width: 400, height: 800, top: 100, bottom: 200 };
/** Where a fitted camera puts its south-easternmost point: 40 points inside the frame. */
const CORNER = { lat: -1.6, lng: 1.6 };

function createMarker(lng, options) {
  return { position: { lat: 0, lng }, avoidsOverlap: true, ...options };
}

function separateGroup(markerCount, position) {
  const markers = Array.from({ length: markerCount }, () => createMarker(0, { position }));
  return separateMarkers(markers, VIEWPORT, FRAME).map((marker) => marker.position);
}

it('keeps markers that do not overlap', () => {
  const markers = [createMarker(0), createMarker(0.35)];

  expect(separateMarkers(markers, VIEWPORT, FRAME)).toEqual(markers);
});

it('moves the second of two markers at one position by 36 points', () => {
  const [, second] = separateGroup(2, VIEWPORT.center);

  expect(second).toEqual({ lat: 0, lng: expect.closeTo(0.36) });
});

it('keeps the position of the marker with the highest zIndex', () => {
  const markers = [createMarker(0), createMarker(0, { zIndex: 1 })];

  const [, second] = separateMarkers(markers, VIEWPORT, FRAME);

  expect(second.position).toEqual({ lat: 0, lng: 0 });
});

it.each([
  ['centre', VIEWPORT.center],
  ['corner', CORNER],
])('gives nine markers in the %s nine positions', (_, position) => {
  const positions = separateGroup(9, position).map((point) => JSON.stringify(point));

  expect(new Set(positions).size).toBe(9);
});

it('moves no marker under the bottom inset', () => {
  const lats = separateGroup(9, CORNER).map(({ lat }) => lat);

  expect(Math.min(...lats)).toBeCloseTo(-1.6);
});

it('moves no marker off the side of the screen', () => {
  const lngs = separateGroup(9, CORNER).map(({ lng }) => lng);

  expect(Math.max(...lngs)).toBeCloseTo(1.6);
});

it('ignores a marker without avoidsOverlap', () => {
  const markers = [createMarker(0, { avoidsOverlap: false }), createMarker(0)];

  expect(separateMarkers(markers, VIEWPORT, FRAME)).toEqual(markers);
});
