import polyline from '@mapbox/polyline';

import { ORGANISERS, PARTICIPANTS } from '../access-rows.ts';
import { getEventInput, type Example, type ExampleInput } from '../example.ts';
import type { Fixture } from '../fixture.ts';
import { INNSBRUCK, MUNICH } from './geo.ts';
import { prepareTrail } from './locations.ts';

const ROUTE = {
  name: 'Munich to Innsbruck',
  polylines: [polyline.encode([MUNICH, INNSBRUCK].map(({ lat, lng }) => [lat, lng]))],
  waypoints: [INNSBRUCK],
};

async function prepareRoute(fixture: Fixture): Promise<ExampleInput> {
  await fixture.organiser.sendRequest('PUT', `/events/${fixture.event.id}/imported-route`, ROUTE);
  return getEventInput(fixture);
}

export const tripHistoryExamples: Example[] = [
  { operationId: 'getTripSummary', access: PARTICIPANTS, prepareInput: prepareTrail },
  { operationId: 'getTripReplay', access: PARTICIPANTS, prepareInput: prepareTrail },
  { operationId: 'listPings', access: PARTICIPANTS, prepareInput: prepareTrail },
  { operationId: 'getImportedRoute', access: PARTICIPANTS, prepareInput: prepareRoute },
  {
    operationId: 'setImportedRoute',
    access: ORGANISERS,
    prepareInput: (fixture) => ({ ...getEventInput(fixture), body: ROUTE }),
  },
  { operationId: 'deleteImportedRoute', access: ORGANISERS, prepareInput: prepareRoute },
];
