import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createAssistantClient, MUNICH } from '../../../test/support/test-assistant.ts';
import { startTestServer } from '../../../test/support/test-server.ts';
import { createTestUser } from '../../../test/support/test-user.ts';

const server = await startTestServer({ withPlaces: true });
const user = await createTestUser(server);
const { postPlan } = createAssistantClient(user);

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
    const keywords = [
      ...'hike,drive,workshop,from,to,via,in,at,for,and,Munich,the Alps,the coast'.split(','),
      ..."0,3,31,9999,days,km,Saturdays,March,weekend,10-4,',&,🙂".split(','),
    ];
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
