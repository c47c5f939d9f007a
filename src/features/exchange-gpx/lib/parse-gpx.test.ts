import { parseGpx } from './parse-gpx';

const TRACK_POINTS = '<trkpt lat="47" lon="11"/><trkpt lat="47.1" lon="11.1"><ele>9</ele></trkpt>';
const TRACK = `<trk><name>Ridge</name><trkseg>${TRACK_POINTS}</trkseg></trk>`;
const LINE = [
  { lat: 47, lng: 11 },
  { lat: 47.1, lng: 11.1 },
];

it('reads the tracks, routes and waypoints of GPX 1.1', () => {
  const content = parseGpx(`<gpx version="1.1">
    <metadata><name>2027</name></metadata>
    <wpt lat="47.2" lon="-11.2"><name>H&#252;tte &amp; bar</name></wpt>
    <rte><rtept lat="1" lon="2"/><rtept lat="3" lon="4"/></rte>${TRACK}</gpx>`);

  expect(content).toEqual({
    name: '2027',
    lines: [
      LINE,
      [
        { lat: 1, lng: 2 },
        { lat: 3, lng: 4 },
      ],
    ],
    waypoints: [{ lat: 47.2, lng: -11.2, name: 'Hütte & bar' }],
  });
});

it('reads the name of GPX 1.0 from the root', () => {
  expect(parseGpx(`<gpx version="1.0"><name><![CDATA[A & B]]></name>${TRACK}</gpx>`).name).toBe(
    'A & B',
  );
});

it.each([
  ['a byte-order mark and a blank line', `\uFEFF\r\n<?xml version="1.0"?><gpx>${TRACK}</gpx>`],
  ['namespace prefixes', `<gpx>${TRACK}</gpx>`.replace(/<(\/?)/g, '<$1g:')],
  ['empty tracks and segments', `<gpx><trk/><trk><trkseg/></trk>${TRACK}</gpx>`],
])('accepts %s', (_, text) => {
  expect(parseGpx(text)).toEqual({ name: 'Ridge', lines: [LINE], waypoints: [] });
});

it.each([
  ['gpx_wrong_format', 'a KML file', '<kml><Document/></kml>'],
  ['gpx_wrong_format', 'an empty file', ''],
  ['gpx_malformed', 'a truncated file', `<gpx><trk><trkseg>${TRACK_POINTS}`],
  ['gpx_empty', 'a file without points', '<gpx version="1.1"/>'],
  ['gpx_invalid_point', 'a latitude above 90', '<gpx><wpt lat="91" lon="11"/></gpx>'],
  ['gpx_invalid_point', 'a missing longitude', '<gpx><wpt lat="47"/></gpx>'],
  ['gpx_invalid_point', 'a decimal comma', '<gpx><wpt lat="47,5" lon="11,5"/></gpx>'],
  ['gpx_encoding', 'UTF-16', Buffer.from(`<gpx>${TRACK}</gpx>`, 'utf16le').toString()],
  ['gpx_encoding', 'an undecodable name', `<gpx><name>H\uFFFDtte</name>${TRACK}</gpx>`],
])('throws %s for %s', (code, _, text) => {
  expect(() => parseGpx(text)).toThrow(expect.objectContaining({ code }));
});
