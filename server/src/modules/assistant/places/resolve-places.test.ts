import { describe, expect, it } from 'vitest';

import { REQUEST } from '../../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);

async function requestPlan(text, timezone) {
  const request = { ...REQUEST, text: `${text} on 5 March`, timezone, answers: {} };
  return (await user.api.post('/assistant/plan').send(request).expect(200)).body;
}

describe('type', () => {
  it.each([
    ['a route before an occasion', 'leeds to sheffield for a wedding', 'roadTrip'],
    ['a departure and a bare town', 'thinking edinburgh, leaving leeds', 'roadTrip'],
    ['a "to" without a place', 'something to nibble in leeds', 'other'],
    ['a "from" without a town', 'moving day in glasgow, van from enterprise', 'other'],
    ['a verb that is also a county', 'dinner, bristol, my turn to cook', 'other'],
    ['a drive to a named trek', 'snowdon, driving from leeds', 'trek'],
  ])('reads %s ("%s") as %s', async (_, text, expectedType) => {
    const { draft } = await requestPlan(text, 'Europe/London');

    expect(draft.type).toBe(expectedType);
  });
});

describe('origin', () => {
  it.each([
    ['a nickname', 'blr to mysuru', 'Asia/Kolkata', 'Bengaluru'],
    ['the end of a phrase', 'product design cohort lagos', 'Africa/Lagos', 'Lagos'],
    ['the start of a list', 'delhi-agra-jaipur', 'Asia/Kolkata', 'Delhi'],
    ['a residence', 'drive from my place in pune to mumbai', 'Asia/Kolkata', 'Pune'],
    ['a text with "round"', 'hike round keswick, leaving about half 8', 'Europe/London', 'Keswick'],
    [
      "a city on the user's continent",
      'barcelona to valencia by car',
      'Europe/Berlin',
      'Barcelona',
    ],
    ['a given name after the event', 'dev conference austin', 'America/New_York', 'Austin'],
    ['a name with a namesake overseas', 'dinner in reading', 'Europe/London', 'Reading'],
    [
      'a text with a guest from elsewhere',
      'hamburg to bremen, anna from berlin is joining',
      'Europe/Berlin',
      'Hamburg',
    ],
  ])('finds it in %s', async (_, text, timezone, expectedLabel) => {
    const { draft } = await requestPlan(text, timezone);

    expect(draft.origin.label).toBe(expectedLabel);
  });

  it('selects the namesake that is closest to the destination', async () => {
    const { draft } = await requestPlan('ladakh ride from manali', 'Asia/Kolkata');

    expect(draft.origin.lat).toBeCloseTo(32.26, 1);
  });

  it.each([
    ['a person', 'dinner with austin'],
    ['a spot that is named after a town', 'picnic at lincoln park'],
    ['a word that is an airport code', 'dinner, ben pays'],
  ])('asks for the venue instead of taking %s for a town', async (_, text) => {
    const { questions } = await requestPlan(text, 'America/Chicago');

    expect(questions).toMatchObject([{ field: 'origin' }]);
  });
});

describe('destination', () => {
  it.each([
    ['a list without separators', 'trip from delhi to agra jaipur udaipur', 'Udaipur'],
    ['a last town near the one before', 'guwahati shillong cherrapunji', 'Cherrapunji'],
    ['"then"', 'delhi to agra then jaipur', 'Jaipur'],
    ['a correction', 'drive from delhi to agra no wait jaipur', 'Jaipur'],
    ['a rejected place', 'drive from delhi, jaipur instead of agra', 'Jaipur'],
    ['a residence', 'drive from delhi to my sisters in agra', 'Agra'],
    ['a purpose', 'drive from delhi to agra, one car to split the fuel', 'Agra'],
  ])('finds it in a text with %s', async (_, text, expectedLabel) => {
    const { draft } = await requestPlan(text, 'Asia/Kolkata');

    expect(draft.destination.label).toBe(expectedLabel);
  });

  it('asks about an unknown last town in a list without separators', async () => {
    const { questions } = await requestPlan('guwahati shillong xyzzpur', 'Asia/Kolkata');

    expect(questions).toMatchObject([{ field: 'via', subject: 'xyzzpur' }]);
  });

  it('asks about an unknown destination although its region is known', async () => {
    const { questions } = await requestPlan('drive from rome to xyzzano in tuscany', 'Europe/Rome');

    expect(questions).toMatchObject([{ field: 'destination', subject: 'xyzzano' }]);
  });
});
