import dayjs from 'dayjs';

import { createTestEvent } from './test-api';

const START_AT = `${dayjs().subtract(5, 'day').format('YYYY-MM-DD')}T08:00:00.000Z`;

/** Uploads a walk north that gains 40 m of distance and 10 m of altitude every 30 s. */
async function uploadWalk(user, event, pingCount) {
  await user.api.put(`/events/${event.id}/location-sharing`, {
    isSharing: true,
    mode: 'walk',
    at: START_AT,
  });
  const pings = Array.from({ length: pingCount }, (_, index) => ({
    lat: 47 + (index * 40) / 111_195,
    lng: 11,
    altitudeM: 800 + index * 10,
    accuracyM: 8,
    mode: 'walk',
    at: new Date(Date.parse(START_AT) + index * 30_000).toISOString(),
  }));
  await user.api.post(`/events/${event.id}/pings`, { pings });
}

/** An ended trip in India. From 13:30 local time, Mira walks 1.6 km (41 pings) and Jonas 800 m (21). */
export async function createPastTrip(overrides = {}) {
  const {
    event,
    organiser: mira,
    members: [jonas],
  } = await createTestEvent({ startAt: START_AT, timezone: 'Asia/Kolkata', ...overrides });
  await uploadWalk(mira, event, 41);
  await uploadWalk(jonas, event, 21);
  await mira.api.patch(`/events/${event.id}`, {
    endAt: dayjs(START_AT).add(1, 'day').toISOString(),
  });
  return { event, mira, jonas };
}
