import { ANY_PROFILE, ANY_SESSION } from '../access-rows.ts';
import type { Example } from '../example.ts';

export const MUNICH = { label: 'Munich', lat: 48.1374, lng: 11.5755 };
export const INNSBRUCK = { label: 'Innsbruck', lat: 47.2627, lng: 11.3945 };

export const geoExamples: Example[] = [
  {
    operationId: 'searchPlaces',
    // Profile Setup searches for the home city.
    access: ANY_SESSION,
    prepareInput: () => ({ query: { query: 'Inns', lat: MUNICH.lat, lng: MUNICH.lng } }),
  },
  {
    operationId: 'getNearestPlace',
    access: ANY_SESSION,
    prepareInput: () => ({ query: { lat: MUNICH.lat, lng: MUNICH.lng } }),
  },
  {
    operationId: 'getDirections',
    access: ANY_SESSION,
    prepareInput: () => ({
      query: {
        origin: `${MUNICH.lat},${MUNICH.lng}`,
        destination: `${INNSBRUCK.lat},${INNSBRUCK.lng}`,
      },
    }),
  },
  {
    operationId: 'draftPlan',
    access: ANY_PROFILE,
    prepareInput: () => ({
      body: {
        text: 'road trip next Friday for 2 days',
        referenceDate: '2027-07-01',
        timezone: 'Europe/Berlin',
        locale: 'en-GB',
        answers: { origin: MUNICH, destination: INNSBRUCK, groupSize: 4 },
      },
    }),
  },
];
