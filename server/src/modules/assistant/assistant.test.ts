import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';
import { getNearestTown } from '../geo/index.ts';

const MUNICH = { label: 'Munich', lat: 48.137, lng: 11.575 };
const MOUNTAIN_TRIP_TEXT = 'road trip to the mountains next Friday for 4 days from the city';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server, { homePlace: MUNICH });

/** The reference date is a Wednesday. */
function postPlan(text, overrides) {
  const request = { text, referenceDate: '2027-01-06', timezone: 'UTC', locale: 'en-GB' };
  return user.api.post('/assistant/plan').send({ ...request, ...overrides });
}

async function requestPlan(text, answers = {}) {
  return (await postPlan(text, { answers }).expect(200)).body;
}

const sumLegs = (day, key) => day.legs.reduce((sum, leg) => sum + leg[key], 0);
const getLongestDriveHours = (draft) =>
  Math.max(...draft.days.map((day) => sumLegs(day, 'durationS') / 3600));
const listLabels = (draft) =>
  draft.days.flatMap(({ stops }) => stops.slice(1).map(({ label }) => label));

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

describe('road trips', () => {
  describe.each([
    { label: 'Delhi', lat: 28.652, lng: 77.231 },
    { label: 'Bengaluru', lat: 12.972, lng: 77.594 },
    MUNICH,
    { label: 'London', lat: 51.509, lng: -0.126 },
    { label: 'Denver', lat: 39.739, lng: -104.985 },
    { label: 'São Paulo', lat: -23.548, lng: -46.636 },
    { label: 'Nairobi', lat: -1.283, lng: 36.817 },
    { label: 'Sydney', lat: -33.868, lng: 151.207 },
    { label: 'Tehran', lat: 35.694, lng: 51.422 },
  ])('to the mountains from $label', (origin) => {
    it('acceptance 2: has 4 dated days with stops', async () => {
      const { draft } = await requestPlan(MOUNTAIN_TRIP_TEXT, { origin });

      const datesWithStops = draft.days
        .filter(({ stops }) => stops.length > 1)
        .map(({ date }) => date);
      expect(datesWithStops).toEqual(['2027-01-15', '2027-01-16', '2027-01-17', '2027-01-18']);
    });

    it('reaches high ground within 8 hours a day', async () => {
      const { draft } = await requestPlan(MOUNTAIN_TRIP_TEXT, { origin });

      const town = await getNearestTown(server.context, draft.destination);
      expect(town.reliefM).toBeGreaterThan(300);
      expect(getLongestDriveHours(draft)).toBeLessThanOrEqual(8);
    });
  });

  it('passes the via points in order and ends at home', async () => {
    const { draft } = await requestPlan(
      'munich to venice via salzburg and villach on 5 March for 5 days',
    );

    const expectedLabels = ['Salzburg', 'Villach', 'Venice', 'Munich'];
    expect(
      [...new Set(listLabels(draft))].filter((label) => expectedLabels.includes(label)),
    ).toEqual(expectedLabels);
  });

  it('splits a long one-way drive into days of at most 8 hours', async () => {
    const { draft } = await requestPlan('drive one way from Chicago to Los Angeles tomorrow');

    expect(listLabels(draft).at(-1)).toBe('Los Angeles');
    expect(getLongestDriveHours(draft)).toBeLessThanOrEqual(8);
  });

  it('visits a new place on each spare day', async () => {
    const { draft } = await requestPlan('road trip from Munich to Salzburg tomorrow for 6 days');

    const visits = draft.days.flatMap(({ stops }) => stops.filter(({ kind }) => kind === 'visit'));
    expect(visits.length).toBeGreaterThanOrEqual(4);
    expect(new Set(visits.map(({ label }) => label)).size).toBe(visits.length);
  });

  it('spends the first spare day in a destination that is a city', async () => {
    const { draft } = await requestPlan('road trip from Munich to Vienna tomorrow for 3 days');

    expect(draft.days[1].notes).toBe('A free day in Vienna.');
  });

  it('orders the nights of a tour as a loop', async () => {
    const { draft } = await requestPlan('tour of Tuscany from Florence tomorrow for 4 days');

    const dayEnds = draft.days.map(({ stops }) => stops.at(-1).label);
    expect(dayEnds).toEqual(['Siena', 'Volterra', 'Lucca', 'Florence']);
  });

  it.each([3, 5, 6, 9, 14, 30])('fills a tour of %i days exactly', async (dayCount) => {
    const { draft } = await requestPlan(MOUNTAIN_TRIP_TEXT, { origin: MUNICH, dayCount });

    expect(draft.days).toHaveLength(dayCount);
  });

  it('leaves the fastest road for "along the coast"', async () => {
    const { draft } = await requestPlan('Seattle to San Francisco along the coast tomorrow');

    expect(listLabels(draft)).toEqual(expect.arrayContaining(['Cannon Beach', 'Fort Bragg']));
  });

  it('drives to the named spot of a region, and not to its nearest town', async () => {
    const { draft } = await requestPlan('Boston to Acadia this weekend');

    expect(draft.destination.label).toBe('Bar Harbor');
  });

  it('starts at the stated time in the time zone of the origin', async () => {
    const { draft } = await requestPlan('drive from Delhi to Agra on 5 March at 6am');

    expect(draft).toMatchObject({ timezone: 'Asia/Kolkata', startAt: '2027-03-05T00:30:00.000Z' });
  });

  it('takes Manali to be the hill town, and not the larger suburb of Chennai', async () => {
    const { draft } = await requestPlan('road trip from Delhi to Manali tomorrow');

    expect(draft.destination).toEqual({ label: 'Manali', lat: 32.257, lng: 77.175 });
  });

  it('goes to the alternative that an answer picks', async () => {
    const { draft } = await requestPlan(MOUNTAIN_TRIP_TEXT, { origin: MUNICH });
    const { answers } = draft.alternatives[0];

    const adjusted = await requestPlan(MOUNTAIN_TRIP_TEXT, { origin: MUNICH, ...answers });

    expect(adjusted.draft.destination).toEqual(answers.destination);
  });
});

describe('treks', () => {
  it('meets early at the trailhead of a named trek', async () => {
    const { draft } = await requestPlan('Kedarkantha trek from Delhi on 5 March');

    expect(draft.days[0].stops[0]).toMatchObject({
      label: 'Sankri',
      kind: 'meetup',
      time: '07:00',
    });
  });

  it('drives from a stated meetup to the trailhead before the walk', async () => {
    const { draft } = await requestPlan('Herzogstand hike on Saturday, meet at Munich Hbf at 6:30');

    const [{ stops, legs }] = draft.days;
    expect(stops[0]).toMatchObject({ ...MUNICH, label: 'Munich Hbf', time: '06:30' });
    expect(legs.slice(0, 2).map(({ mode }) => mode)).toEqual(['drive', 'walk']);
  });

  it('spends the first day on a long drive from the meetup', async () => {
    const { draft } = await requestPlan('Kedarkantha trek 5-9 March, meet at dehradun station');

    expect(draft.days).toHaveLength(5);
    expect(draft.days[0].stops).toMatchObject([
      { label: 'Dehradun station', kind: 'meetup' },
      { label: 'Sankri', kind: 'overnight' },
    ]);
  });

  it('puts a meetup at "the car park" at the trailhead', async () => {
    const { draft } = await requestPlan(
      'Kedarkantha trek from Delhi on 5 March, meet at the car park',
    );

    expect(draft.meetup).toEqual({ label: 'The car park, Sankri', lat: 31.078, lng: 78.184 });
  });

  it.each([
    ['Mittenwald', 'Innsbruck'],
    ['Siena', 'Florence'],
  ])('walks from %s all the way to %s', async (start, end) => {
    const { draft } = await requestPlan(`trek from ${start} to ${end} tomorrow`);

    expect(listLabels(draft).at(-1)).toBe(end);
  });

  it('marks the route as approximate', async () => {
    const { draft } = await requestPlan('day hike from Munich on Saturday');

    expect(draft.days[0].notes).toContain('not for navigation');
  });

  it.each(['40 km hike in the Black Forest from Stuttgart', 'walk from Lucca to Siena'])(
    'splits "%s" into days of at most 25 km',
    async (text) => {
      const { draft } = await requestPlan(`${text} tomorrow`);

      expect(draft.distanceM).toBeGreaterThan(25_000);
      expect(draft.days.filter((day) => sumLegs(day, 'distanceM') > 25_000)).toEqual([]);
    },
  );
});

describe('workshops and other events', () => {
  const WORKSHOP_TEXT = 'pottery workshop in Lisbon, three Saturdays from 6 March, 10 to 4';

  it('gives each session day an agenda that fills its hours', async () => {
    const { draft } = await requestPlan(WORKSHOP_TEXT);

    const sessions = draft.days.map(({ date, dayIndex }) => {
      const items = draft.agenda.filter((item) => item.dayIndex === dayIndex);
      return `${date} ${items[0].start}-${items.at(-1).end}`;
    });
    expect(sessions).toEqual([
      '2027-03-06 10:00-16:00',
      '2027-03-13 10:00-16:00',
      '2027-03-20 10:00-16:00',
    ]);
  });

  it('fits the agenda to the topic', async () => {
    const { draft } = await requestPlan(WORKSHOP_TEXT);

    expect(draft.agenda.map(({ title }) => title)).toContain('Glazing');
  });

  it('gives another event a dated plan at its venue', async () => {
    const { draft } = await requestPlan(
      'birthday dinner at Hofbräuhaus in Munich on Friday at 8 for 12 people',
    );

    expect(draft).toMatchObject({
      type: 'other',
      title: 'Birthday dinner',
      groupSize: 12,
      meetup: { label: 'Hofbräuhaus, Munich' },
      days: [{ date: '2027-01-08', startTime: '20:00' }],
    });
  });
});

describe('validation', () => {
  it.each([
    ['a text of 1,001 characters', { text: 'a'.repeat(1001) }],
    ['an invalid locale', { locale: 'en_GB!' }],
    ['31 days', { answers: { dayCount: 31 } }],
  ])('returns 422 for %s', async (_, overrides) => {
    const response = await postPlan('hike', overrides);

    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_input' } });
  });

  it('returns 422 for more than 10 via points', async () => {
    const response = await postPlan(`drive from Munich to Rome ${'via Verona '.repeat(11)}`);

    expect(response).toMatchObject({ status: 422, body: { code: 'too_many_stops' } });
  });

  it.each(['workshop in Munich', 'two-day workshop in Munich today'])(
    'returns 200 for "%s" on the last supported date',
    async (text) => {
      const response = await postPlan(text, { referenceDate: '2999-12-31', answers: {} });

      expect(response.status).toBe(200);
    },
  );

  it('returns 200 for any sequence of its own keywords and other text', async () => {
    const keywords =
      "hike,drive,workshop,from,to,via,in,at,for,and,Munich,the Alps,the coast,0,3,31,9999,days,km,Saturdays,March,weekend,10-4,',&,🙂".split(
        ',',
      );
    const wordArbitrary = fc.oneof(
      { arbitrary: fc.constantFrom(...keywords), weight: 9 },
      { arbitrary: fc.string(), weight: 1 },
    );
    const property = fc.asyncProperty(fc.array(wordArbitrary), async (words) => {
      const response = await postPlan(`plan ${words.join(' ')}`, {
        answers: { origin: MUNICH, startDate: '2027-03-05' },
      });

      expect(response.status).toBe(200);
    });

    await fc.assert(property, { seed: 1 });
  }, 180_000);
});
