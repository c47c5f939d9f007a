import { formatOffset } from './location-text';
import { describeMemberStatus } from './member-status';

const NOW_MS = Date.parse('2027-01-15T10:00:00Z');
const OWN_POSITION = { lat: 47.85, lng: 12.1 };

function buildLocation(ageMinutes, isStationary = false) {
  const at = new Date(NOW_MS - ageMinutes * 60_000).toISOString();
  return {
    isSharing: true,
    lastPingAt: at,
    position: { lat: 47.85, lng: 12.515, at, isStationary },
  };
}

it.each([
  ['Moving · 31 km east · now', buildLocation(0)],
  ['Resting · 31 km east · 40 min ago', buildLocation(40, true)],
  ['No signal · last seen 12 min ago', buildLocation(12)],
  ['Not sharing · last seen 2 h ago', { ...buildLocation(120), isSharing: false, position: null }],
  ['Waiting for a position', { isSharing: true, lastPingAt: null, position: null }],
  ['Not sharing', undefined],
])('describes a member as "%s"', (expectedText, location) => {
  expect(describeMemberStatus(location, OWN_POSITION, NOW_MS)).toBe(expectedText);
});

it.each([
  [{ lat: 47, lng: 11 }, { lat: 46.999, lng: 11 }, '110 m south'],
  [{ lat: 0, lng: 0 }, { lat: 0.01, lng: -0.01 }, '1.6 km north-west'],
  [{ lat: 0, lng: 179.99 }, { lat: 0, lng: -179.99 }, '2.2 km east'],
  [{ lat: 47, lng: 11 }, { lat: 47.0001, lng: 11 }, 'nearby'],
])('formats the offset from %j to %j as "%s"', (from, to, expectedText) => {
  expect(formatOffset(from, to)).toBe(expectedText);
});
