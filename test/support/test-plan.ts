import { createTestEvent } from './test-api';

const STOPS = [
  { label: 'Munich Central Station', lat: 48.14, lng: 11.559, kind: 'meetup', time: null },
  { label: 'Dachau', lat: 48.26, lng: 11.434, kind: 'overnight', time: '15:00' },
];

/** Creates an event from 1 to 6 March 2040. Its first day has two stops and an agenda item. */
export async function createPlannedEvent({ dayCount = 6, ...overrides } = {}) {
  const days = Array.from({ length: dayCount }, (_, dayOffset) => ({
    dayOffset,
    startTime: '09:00',
    stops: dayOffset === 0 ? STOPS : [],
    notes: '',
  }));
  const testEvent = await createTestEvent({
    startAt: '2040-03-01T02:00:00Z',
    endAt: '2040-03-06T10:00:00Z',
    plan: { days, agenda: [{ dayIndex: 0, start: '19:00', end: '21:00', title: 'Dinner' }] },
    ...overrides,
  });
  return {
    ...testEvent,
    fetchPlan: () => testEvent.organiser.api.get(`/events/${testEvent.event.id}/plan`),
  };
}
