import { createTestEvent, createTestUser, demo, expect, getDemoUser, test } from '../support';
import { captureScreenshots } from '../support/capture';
import { getApiUrl } from '../support/environment';

test('event-fees', async ({ openPhone }) => {
  const path = `/events/${demo.events.workshop.id}/participants`;
  const { page, capture } = await openPhone({ user: getDemoUser('mira'), path });
  await expect(page.getByText('Collected')).toBeVisible();
  await capture('event-fees');

  await page.getByRole('button', { name: /^Priya/ }).click();
  await expect(page.getByText('Record payment')).toBeInViewport();
  await capture('event-participant-menu');

  await page.getByRole('button', { name: 'Refund', exact: true }).click();
  await expect(page.getByLabel('Refund amount')).toBeInViewport();
  await capture('event-refund');
});

test('event-groups', async ({ openPhone }) => {
  const { page, capture } = await openPhone({ user: getDemoUser('mira'), path: '/groups' });
  await expect(page.getByText('Hut hikers')).toBeVisible();
  await capture('event-groups');

  await page.getByText('Hut hikers').click();
  await expect(page.getByText('Owner')).toBeVisible();
  await capture('event-group-detail');

  await page.getByRole('button', { name: 'Edit group' }).click();
  await expect(page.getByRole('checkbox', { name: 'Hannah' })).toBeVisible();
  await capture('event-group-form');
});

test('event-verification-prompt', async ({ openPhone }) => {
  const user = await createTestUser('Hannah');
  const draft = {
    status: 'draft',
    type: 'workshop',
    title: 'Sourdough Saturday',
    isPaid: true,
    priceMinor: 4500,
  };
  const event = await createTestEvent(user, draft);
  const { page, capture } = await openPhone({ user, path: `/events/${event.id}` });
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Get verified')).toBeInViewport();
  await capture('event-verification-prompt');
});

test('event-landing-page', async ({ page }) => {
  for (const [name, token] of [
    ['event-landing', 'demo-workshop'],
    ['event-landing-expired', 'demo-expired'],
  ]) {
    await page.goto(`${getApiUrl()}/join/${token}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await captureScreenshots(page, name);
  }
});
