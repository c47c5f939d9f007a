import dayjs from 'dayjs';

const METRES_PER_DEGREE = 111_195;
/** A whole second, because replay frames are, and a fraction would shift interpolated positions. */
const referenceTime = dayjs().startOf('second');

export function getPastInstant(minuteCount: number) {
  return referenceTime.subtract(minuteCount * 60, 'second').toISOString();
}

/** A ping `northM` metres north of 47°N 11°E, recorded `minuteCount` minutes before the test run. */
export function buildPing(minuteCount: number, northM: number, overrides = {}) {
  const lat = 47 + northM / METRES_PER_DEGREE;
  return {
    lat,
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
