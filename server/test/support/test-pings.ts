import dayjs from 'dayjs';

import { METRES_PER_DEGREE } from '../../src/modules/geo/geometry.ts';

/** A whole second, because replay frames are, and a fraction would shift interpolated positions. */
const referenceTime = dayjs().startOf('second');

export function getPastInstant(minuteCount: number) {
  return referenceTime.subtract(minuteCount * 60, 'second').toISOString();
}

/** The latitude `northM` metres north of 47°N. */
export function getLatitude(northM: number) {
  return 47 + northM / METRES_PER_DEGREE;
}

/** A ping `northM` metres north of 47°N 11°E, recorded `minuteCount` minutes before the test run. */
export function buildPing(minuteCount: number, northM: number, overrides = {}) {
  return {
    lat: getLatitude(northM),
    lng: 11,
    accuracyM: 10,
    mode: 'walk',
    at: getPastInstant(minuteCount),
    ...overrides,
  };
}

export function setSharing(user, event, isSharing: boolean, at: string) {
  return user.api.put(`/events/${event.id}/location-sharing`).send({ isSharing, mode: 'walk', at });
}

export function postPings(user, event, pings) {
  return user.api.post(`/events/${event.id}/pings`).send({ pings });
}
