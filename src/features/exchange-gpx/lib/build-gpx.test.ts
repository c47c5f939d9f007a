import { buildGpx } from './build-gpx';

const PING = { lat: 47, lng: 11, altitudeM: null, at: '2027-07-03T08:00:00.000Z' };

it('writes the elements of GPX 1.1 in the order of its schema', () => {
  const gpx = buildGpx('Ridge', [
    { name: 'Mira', pings: [{ ...PING, altitudeM: 812 }] },
    { name: 'Jonas', pings: [PING] },
  ]);

  expect(gpx).toBe(
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Wayfolk" xmlns="http://www.topografix.com/GPX/1/1">',
      '<metadata><name>Ridge</name></metadata>',
      '<trk><name>Mira</name><trkseg><trkpt lat="47.0000000" lon="11.0000000">',
      '<ele>812.0</ele><time>2027-07-03T08:00:00.000Z</time>',
      '</trkpt></trkseg></trk>',
      '<trk><name>Jonas</name><trkseg><trkpt lat="47.0000000" lon="11.0000000">',
      '<time>2027-07-03T08:00:00.000Z</time>',
      '</trkpt></trkseg></trk>',
      '</gpx>',
    ].join(''),
  );
});

it('escapes markup and removes the characters that XML forbids', () => {
  const gpx = buildGpx('Hut & <ridge>', [{ name: 'Jo\u0007nas\uD800 🥾', pings: [PING] }]);

  expect(gpx).toContain('<metadata><name>Hut &amp; &lt;ridge&gt;</name></metadata>');
  expect(gpx).toContain('<trk><name>Jonas 🥾</name>');
});

it('writes coordinates without an exponent, and longitude 180 as -180', () => {
  const gpx = buildGpx('Trip', [
    { name: 'Mira', pings: [{ ...PING, lat: 1e-7, lng: 180, altitudeM: 0 }] },
  ]);

  expect(gpx).toContain(
    '<trkpt lat="0.0000001" lon="-180.0000000"><ele>0.0</ele><time>2027-07-03T08:00:00.000Z</time></trkpt>',
  );
});

it('starts a new segment after a pause of more than 10 minutes', () => {
  const pings = ['08:00', '08:10', '08:21'].map((time) => ({
    ...PING,
    at: `2027-07-03T${time}:00.000Z`,
  }));

  expect(buildGpx('Trip', [{ name: 'Mira', pings }]).match(/<trkseg>/g)).toHaveLength(2);
});
