import { describe, expect, it } from 'vitest';

import { createAssistantClient } from '../../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../../test/support/test-server.ts';
import { createTestUser } from '../../../../test/support/test-user.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);
const { requestPlan } = createAssistantClient(user);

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
