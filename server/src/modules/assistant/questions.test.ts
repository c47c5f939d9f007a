import { describe, expect, it } from 'vitest';

import {
  createAssistantClient,
  MOUNTAIN_TRIP_TEXT,
  MUNICH,
} from '../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server, { homePlace: MUNICH });
const { postPlan, requestPlan } = createAssistantClient(user);

describe('questions', () => {
  it('asks for the date, the origin and the group size together', async () => {
    const { body } = await postPlan('road trip to the coast');

    expect(body.questions.map(({ field }) => field)).toEqual(['startDate', 'origin', 'groupSize']);
  });

  it('offers the home city for "from the city"', async () => {
    const { questions } = await requestPlan(MOUNTAIN_TRIP_TEXT);

    expect(questions).toEqual([
      {
        field: 'origin',
        reason: 'missing',
        options: [{ answers: { origin: MUNICH }, isHome: true }],
      },
    ]);
  });

  it('returns what it understood with the questions', async () => {
    const { understood } = await requestPlan(MOUNTAIN_TRIP_TEXT);

    expect(understood).toMatchObject({
      type: 'roadTrip',
      title: 'Road trip to the mountains',
      startDate: '2027-01-15',
      dayCount: 4,
    });
  });

  it.each([
    ['drive from Munich to Salzburg next month', 'startDate', 'vague'],
    ['drive from Munich to Salzburg on 1 May 2020', 'startDate', 'past'],
    ['drive from Munich to Salzburg tomorrow for 6 weeks', 'dayCount', 'tooManyDays'],
    ['drive from Springfield to Chicago tomorrow', 'origin', 'ambiguous'],
    ['drive from Munich to Innsbrack tomorrow', 'destination', 'notFound'],
    ['drive from Munich to Venice via Innsbrack tomorrow', 'via', 'notFound'],
    ['drive from Munich to Venice via Honolulu tomorrow', 'via', 'noRoad'],
    ['drive from Munich tomorrow', 'destination', 'missing'],
    ['drive from London to New York tomorrow', 'destination', 'noRoad'],
    ['drive from Munich to Barcelona tomorrow for 2 days', 'dayCount', 'tooFewDays'],
    ['drive from Munich to Salzburg 12-17 Feb for 2 days', 'dayCount', 'ambiguous'],
    ['drive from Munich to Salzburg 16 or 23 Jan', 'startDate', 'ambiguous'],
    ['drive from Munich to Salzburg or Innsbruck tomorrow', 'destination', 'ambiguous'],
    ['munich to prague tomorrow, car from berlin', 'origin', 'ambiguous'],
    ['florence to siena tomorrow, pisa was too crowded', 'via', 'ambiguous'],
    ['munich to salzburg and innsbrack tomorrow', 'via', 'notFound'],
    ['60 km hike from Munich tomorrow for 2 days', 'dayCount', 'tooFewDays'],
  ])(
    'answers "%s" with a question (%s, %s) whose first option gives a draft',
    async (text, field, reason) => {
      const { questions } = await requestPlan(text);
      expect(questions).toMatchObject([{ field, reason }]);

      const response = await requestPlan(text, questions[0].options[0].answers);

      expect(response.kind).toBe('draft');
    },
  );

  it.each([
    ['harishchandragad night trek from Mumbai', 'notFound'],
    ['trek to har ki dun from Delhi', 'notFound'],
    ['trek to nandi hills from Bengaluru', 'ambiguous'],
  ])('asks about "%s", which the data lacks, instead of going elsewhere', async (text, reason) => {
    const { questions } = await requestPlan(`${text} tomorrow`);

    expect(questions).toMatchObject([{ field: 'destination', reason }]);
  });

  it.each([
    ['Overland Track', 'Ronny Creek'],
    ['day hike near Mittenwald', 'Mittenwald'],
    ['office outing pune to mumbai', 'Pune'],
    ['drive to Agra, meet at Delhi airport,', 'Delhi'],
  ])('needs no question for the origin of "%s"', async (text, expectedLabel) => {
    const { body } = await postPlan(`${text} tomorrow`, { answers: {}, timezone: 'Asia/Kolkata' });

    expect(body.draft.origin.label).toBe(expectedLabel);
  });

  it.each([
    'Can you help me organise an exciting hike from Munich',
    'a hike from Munich to clear our heads',
  ])('takes no other word of "%s" for a place', async (text) => {
    expect((await requestPlan(`${text} tomorrow`)).kind).toBe('draft');
  });

  it('offers only options that work when the days are too few', async () => {
    const text = 'drive from Munich to Barcelona tomorrow for 2 days';
    const { questions } = await requestPlan(text);

    const responses = await Promise.all(
      questions[0].options.map(({ answers }) => requestPlan(text, answers)),
    );

    expect(new Set(responses.map(({ kind }) => kind))).toEqual(new Set(['draft']));
  });
});
