import { describe, expect, it } from 'vitest';

import {
  createAssistantClient,
  listLabels,
  MOUNTAIN_TRIP_TEXT,
  MUNICH,
  sumLegs,
} from '../../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';
import { getNearestTown } from '../../geo/index.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);
const { requestPlan } = createAssistantClient(user);

const getLongestDriveHours = (draft) =>
  Math.max(...draft.days.map((day) => sumLegs(day, 'durationS') / 3600));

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

  it('makes a short drive on a Sunday a day trip', async () => {
    const { draft } = await requestPlan('milan to lake como sunday');

    expect(draft.days).toHaveLength(1);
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

describe('long tours', () => {
  async function listOvernightLabels(text) {
    const { draft } = await requestPlan(`${text} on 1 June`);
    return [...new Set(draft.days.slice(0, -1).map(({ stops }) => stops.at(-1).label))];
  }

  it('spends every night in a town that travellers visit', async () => {
    const labels = await listOvernightLabels('30 day road trip around the lakes from Munich');

    expect(labels).toEqual([
      'Montreux',
      'Zermatt',
      'Locarno',
      'Riva del Garda',
      'Venice',
      'Bolzano',
      'Luzern',
      'Freiburg',
      'Konstanz',
      'Tegernsee',
    ]);
  });

  it('drives home in one day from a last base that is near enough', async () => {
    const labels = await listOvernightLabels(
      '3 week road trip along the coast from Sydney, Australia',
    );

    expect(labels.at(-1)).toBe('Forster');
  });

  it('reaches the far side of a region', async () => {
    const labels = await listOvernightLabels('20 day road trip around Rajasthan from Delhi');

    expect(labels).toEqual(expect.arrayContaining(['Udaipur', 'Jodhpur', 'Jaisalmer']));
  });
});
