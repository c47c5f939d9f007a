import { separateMarkers } from './separate-markers';

/** At this zoom, one point is 0.01 degrees of longitude. */
const ZOOM = Math.log2(36_000 / 512);

function createMarker(lng, options) {
  return { position: { lat: 0, lng }, avoidsOverlap: true, ...options };
}

it('keeps markers that do not overlap', () => {
  const markers = [createMarker(0), createMarker(0.35)];

  expect(separateMarkers(markers, ZOOM)).toEqual(markers);
});

it('moves the second of two markers at one position by 36 points', () => {
  const [, second] = separateMarkers([createMarker(0), createMarker(0)], ZOOM);

  expect(second.position).toEqual({ lat: 0, lng: expect.closeTo(0.36) });
});

it('keeps the position of the marker with the highest zIndex', () => {
  const [, second] = separateMarkers([createMarker(0), createMarker(0, { zIndex: 1 })], ZOOM);

  expect(second.position).toEqual({ lat: 0, lng: 0 });
});

it('gives nine markers at one position nine positions', () => {
  const markers = Array.from({ length: 9 }, () => createMarker(0));

  const positions = separateMarkers(markers, ZOOM).map(({ position }) => JSON.stringify(position));

  expect(new Set(positions).size).toBe(9);
});

it('ignores a marker without avoidsOverlap', () => {
  const markers = [createMarker(0, { avoidsOverlap: false }), createMarker(0)];

  expect(separateMarkers(markers, ZOOM)).toEqual(markers);
});
