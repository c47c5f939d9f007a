import { randomUUID } from 'node:crypto';

import { buildEventInput } from '../../support/event-input.ts';
import { ANY_PROFILE, ORGANISER_ONLY, ORGANISERS, PARTICIPANTS } from '../access-rows.ts';
import { getEventInput, prepareEventList, type Example } from '../example.ts';
import { PAID_FIELDS } from '../fixture.ts';
import { INNSBRUCK, MUNICH } from './geo.ts';
import { settleAllBalances } from './settlements.ts';

/** Its notes differ on each call, so that an update always changes the event. */
function buildPlan(): object {
  const stops = [
    { ...MUNICH, kind: 'start', time: '09:00' },
    { ...INNSBRUCK, kind: 'finish', time: null },
  ];
  return {
    days: [{ dayOffset: 0, startTime: '09:00', stops, notes: `Booking ${randomUUID()}` }],
    agenda: [{ dayIndex: 0, start: '12:00', end: '13:00', title: 'Lunch' }],
  };
}

export const eventExamples: Example[] = [
  {
    operationId: 'createEvent',
    access: ANY_PROFILE,
    prepareInput: () => ({
      body: buildEventInput({ meetup: MUNICH, plan: buildPlan() }),
    }),
  },
  { operationId: 'listEvents', access: ANY_PROFILE, prepareInput: prepareEventList },
  { operationId: 'getEvent', access: PARTICIPANTS, prepareInput: getEventInput },
  {
    operationId: 'updateEvent',
    variant: 'details',
    access: ORGANISERS,
    prepareInput: ({ event }) => ({
      params: { id: event.id },
      body: buildEventInput({ ...PAID_FIELDS, id: undefined, capacity: null, plan: buildPlan() }),
    }),
  },
  {
    operationId: 'updateEvent',
    variant: 'cancellation',
    access: ORGANISER_ONLY,
    consumesFixture: true,
    prepareInput: ({ event }) => ({ params: { id: event.id }, body: { status: 'cancelled' } }),
  },
  { operationId: 'getPlan', access: PARTICIPANTS, prepareInput: getEventInput },
  { operationId: 'getCalendarFile', access: PARTICIPANTS, prepareInput: getEventInput },
  {
    operationId: 'deleteEvent',
    access: ORGANISER_ONLY,
    consumesFixture: true,
    async prepareInput(fixture) {
      await settleAllBalances(fixture);
      return getEventInput(fixture);
    },
  },
];
