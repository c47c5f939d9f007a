import { selectNewestPosition } from './newest-position';

const SOS_POSITION = { lat: 47, lng: 11, accuracyM: 10, positionAt: '2027-07-03T10:00:00.000Z' };
const PING = { lat: 48, lng: 11, accuracyM: 10, at: '2027-07-03T10:05:00.000Z' };

it.each([
  ['a later ping', SOS_POSITION, PING, 48],
  [
    'the SOS position over an earlier ping',
    SOS_POSITION,
    { ...PING, at: '2027-07-03T09:55:00.000Z' },
    47,
  ],
  ['the SOS position over an inaccurate ping', SOS_POSITION, { ...PING, accuracyM: 1500 }, 47],
  ['an inaccurate ping if the SOS has no position', null, { ...PING, accuracyM: 1500 }, 48],
])('selects %s', (_, sosPosition, ping, expectedLat) => {
  expect(selectNewestPosition(sosPosition, ping).lat).toBe(expectedLat);
});
