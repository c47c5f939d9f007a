import { createTestEvent, createTestUser, demo, expect, getDemoUser, test } from '../support';
import { captureScreenshots } from '../support/capture';
import { getApiUrl } from '../support/environment';
import { captureQueryStates } from '../support/query-states';

test('event-participants', async ({ createPhone }) => {
  await captureQueryStates(await createPhone({ user: getDemoUser('mira') }), {
    name: 'event-participants',
    path: `/events/${demo.events.roadTrip.id}/participants`,
    requests: ['GET /events/*/participants'],
    expectedText: 'Co-organiser',
  });
});

test('event-fees', async ({ openPhone }) => {
  const path = `/events/${demo.events.workshop.id}/participants`;
  const { page, capture } = await openPhone({ user: getDemoUser('mira'), path });
  await expect(page.getByText('Collected')).toBeVisible();
  await capture('event-fees');

  await page.getByRole('button', { name: /^Priya/ }).click();
  await expect(page.getByText('Change amount paid')).toBeInViewport();
  await capture('event-participant-menu');

  await page.getByRole('button', { name: 'Refund', exact: true }).click();
  await expect(page.getByLabel('Refund amount')).toBeInViewport();
  await capture('event-refund');
});

test('event-groups-empty', async ({ openPhone }) => {
  const { page, capture } = await openPhone({ user: getDemoUser('noor'), path: '/groups' });
  await expect(page.getByText('No groups yet')).toBeVisible();
  await capture('event-groups-empty');
});

test('event-groups', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  const { page, capture } = phone;
  await captureQueryStates(phone, {
    name: 'event-groups',
    path: '/groups',
    requests: ['GET /groups'],
    expectedText: 'Hut hikers',
  });

  await page.getByText('Hut hikers').click();
  await expect(page.getByRole('heading', { name: '5 people' })).toBeVisible();
  await capture('event-group-detail');

  await page.getByRole('button', { name: 'Edit group' }).click();
  await expect(page.getByRole('checkbox', { name: 'Jonas' })).toBeVisible();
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
  await expect(page.getByRole('button', { name: 'Verify' })).toBeVisible();
  await capture('event-detail-unverified');

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Get verified')).toBeInViewport();
  await capture('event-verification-prompt');

  await page.getByRole('button', { name: 'Get verified' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await capture('event-verification-errors');

  await page.evaluate(() => localStorage.setItem('device:cameraPermission', 'denied'));
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByText('Open Settings').scrollIntoViewIfNeeded();
  await capture('event-verification-denied');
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
