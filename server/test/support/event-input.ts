import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

/** The body of POST /events for a free, published road trip that is in progress. */
export function buildEventInput(overrides: object = {}): object {
  return {
    id: randomUUID(),
    title: 'Alps road trip',
    type: 'roadTrip',
    startAt: dayjs().subtract(1, 'day').toISOString(),
    endAt: dayjs().add(3, 'day').toISOString(),
    timezone: 'Europe/Berlin',
    origin: { label: 'Munich', lat: 48.1374, lng: 11.5755 },
    isPaid: false,
    priceMinor: 0,
    currency: 'EUR',
    status: 'published',
    ...overrides,
  };
}
