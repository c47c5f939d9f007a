import polyline from '@mapbox/polyline';

import { buildRoute } from './build-route';

it('fits 300,000 distant points into the JSON limit and keeps the last one', () => {
  const line = Array.from({ length: 300_000 }, (_, index) => ({
    lat: 80 * Math.sin(index),
    lng: 170 * Math.cos(index),
  }));

  const route = buildRoute({ lines: [[...line, { lat: 1, lng: 2 }]], waypoints: [] }, 'long.gpx');

  expect(JSON.stringify(route).length).toBeLessThan(1_000_000);
  expect(polyline.decode(route.polylines[0]).at(-1)).toEqual([1, 2]);
});

it('names an unnamed route after its file and numbers an unnamed waypoint', () => {
  expect(buildRoute({ lines: [], waypoints: [{ lat: 1, lng: 2 }] }, 'huts.gpx')).toEqual({
    name: 'huts.gpx',
    polylines: [],
    waypoints: [{ label: 'Waypoint 1', lat: 1, lng: 2 }],
  });
});

it('throws for more than 500 waypoints', () => {
  const waypoints = Array(501).fill({ lat: 1, lng: 2 });

  expect(() => buildRoute({ lines: [], waypoints }, 'huts.gpx')).toThrow(
    expect.objectContaining({ code: 'gpx_too_many_waypoints', details: { maxCount: 500 } }),
  );
});
