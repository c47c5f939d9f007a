import { describe, expect, it } from 'vitest';

import {
  createAssistantClient,
  listLabels,
  MUNICH,
  sumLegs,
} from '../../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);
const { requestPlan } = createAssistantClient(user);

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

  it('plans one day for a hike in a region without a duration', async () => {
    const { draft } = await requestPlan('hike in the Black Forest from Stuttgart on Sunday');

    expect(draft.days).toHaveLength(1);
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
