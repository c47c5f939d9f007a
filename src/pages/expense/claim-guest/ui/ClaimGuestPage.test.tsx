import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import {
  createTestEvent,
  createTestUser,
  pressButton,
  renderApp,
  waitForErrorText,
} from '@test/support';
import { createTestExpense } from '@test/support/test-expense';

async function createClaimToken() {
  const { event, organiser } = await createTestEvent({ memberNames: [] });
  const id = randomUUID();
  await organiser.api.post(`/events/${event.id}/guests`, { id, displayName: 'Oma' });
  await createTestExpense(event, organiser, { [id]: 1200 });
  const { url } = await organiser.api.get(`/events/${event.id}/guests/${id}/claim-link`);
  return url.split('/').at(-1);
}

it("makes the guest's share the user's own", async () => {
  const token = await createClaimToken();
  await renderApp({ user: await createTestUser('Hilde'), path: `/claim/${token}` });
  await screen.findByText('Are you Oma?');

  await pressButton("Yes, that's me");

  expect(await screen.findByText('your share €12.00')).toBeOnTheScreen();
});

it('says that a link has been used', async () => {
  const token = await createClaimToken();
  await (await createTestUser('Hilde')).api.post(`/claims/${token}/accept`);

  await renderApp({ user: await createTestUser('Noor'), path: `/claim/${token}` });

  await waitForErrorText('This link has been used');
});
