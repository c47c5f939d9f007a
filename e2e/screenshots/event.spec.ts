import { createTestEvent, createTestUser, demo, expect, getDemoUser, test } from '../support';

const { roadTrip, workshop, pastTrip, extremes } = demo.events;

/** Screens that need no interaction: name, demo user, path, and a text that shows once loaded. */
const STATIC_SCREENS = [
  ['event-list', 'mira', '/', 'Karwendel hut to hut'],
  ['event-list-empty', 'noor', '/', 'Plan something'],
  ['event-list-extremes', 'sofia', '/', 'twenty-fifth'],
  ['event-detail', 'mira', `/events/${roadTrip.id}`, 'Co-organiser'],
  ['event-detail-paid', 'priya', `/events/${workshop.id}`, 'Mira is the organiser'],
  ['event-detail-ended', 'leo', `/events/${pastTrip.id}`, 'Mira is the organiser'],
  ['event-detail-extremes', 'leo', `/events/${extremes.id}`, 'Sofia is the organiser'],
  ['event-detail-not-found', 'noor', `/events/${roadTrip.id}`, 'No longer available'],
  ['event-detail-refund-pending', 'leo', `/events/${workshop.id}`, 'Refund pending'],
  ['event-detail-refunded', 'jonas', `/events/${workshop.id}`, 'no longer going'],
  ['event-groups-empty', 'noor', '/groups', 'No groups yet'],
  ['event-participants', 'mira', `/events/${roadTrip.id}/participants`, 'Co-organiser'],
  ['event-participants-extremes', 'sofia', `/events/${extremes.id}/participants`, 'Hannah'],
  ['event-invite', 'mira', `/events/${roadTrip.id}/invite`, 'Share link'],
  ['event-invite-ended', 'mira', `/events/${pastTrip.id}/invite`, 'This event has ended'],
  ['event-join', 'noor', '/join/demo-road-trip', 'Join event'],
  ['event-join-paid', 'noor', '/join/demo-workshop', 'Join event'],
  ['event-join-expired', 'noor', '/join/demo-expired', 'Invite expired'],
  ['event-join-full', 'noor', '/join/demo-full-trek', 'Event full'],
  ['event-form-edit', 'mira', `/event-form/${workshop.id}`, 'Save changes'],
] as const;

for (const [name, userName, path, expectedText] of STATIC_SCREENS) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone({ user: getDemoUser(userName), path });
    await expect(phone.page.getByText(expectedText).last()).toBeVisible();
    await phone.capture(name);
  });
}

for (const [name, path, request] of [
  ['event-list', '/', 'GET /events'],
  ['event-join', '/join/demo-road-trip', 'GET /invites/*'],
] as const) {
  test(`${name}-loading`, async ({ createPhone }) => {
    const phone = await createPhone({ user: getDemoUser('mira') });
    await phone.holdRequests(request);
    await phone.openApp(path);
    await expect(phone.page.getByRole('progressbar')).toBeVisible();
    await phone.capture(`${name}-loading`);
  });

  test(`${name}-error`, async ({ createPhone }) => {
    const phone = await createPhone({ user: getDemoUser('mira') });
    await phone.failRequests(request);
    await phone.openApp(path);
    await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await phone.capture(`${name}-error`);
  });
}

test('event-list-offline', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira') });
  await phone.page.getByText('Karwendel hut to hut').hover();
  await phone.goOffline();
  await phone.page.mouse.wheel(0, 2000);
  await expect(phone.page.getByText('Tegernsee weekend')).toBeInViewport();
  await phone.capture('event-list-offline');
});

test('event-detail-menu', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: `/events/${roadTrip.id}` });
  await phone.page.getByText('Leo', { exact: true }).scrollIntoViewIfNeeded();
  await phone.capture('event-detail-scrolled');
  await phone.page.getByRole('button', { name: 'More options' }).click();
  await expect(phone.page.getByText('Edit event')).toBeInViewport();
  await phone.capture('event-detail-menu');
});

test('event-detail-draft', async ({ openPhone }) => {
  const user = await createTestUser('Hannah');
  const event = await createTestEvent(user, { status: 'draft', type: 'trek', title: 'Zugspitze' });
  const phone = await openPhone({ user, path: `/events/${event.id}` });
  await expect(phone.page.getByText('Hannah (you)')).toBeVisible();
  await phone.capture('event-detail-draft');
});

test('event-invite-empty', async ({ openPhone }) => {
  const user = await createTestUser('Hannah');
  const event = await createTestEvent(user);
  const phone = await openPhone({ user, path: `/events/${event.id}/invite` });
  await expect(phone.page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await phone.capture('event-invite-empty');
});

test('event-form', async ({ openPhone }) => {
  const { page, capture } = await openPhone({ user: getDemoUser('mira'), path: '/event-form' });
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('event-form');

  await page.getByRole('switch').click();
  await page.getByLabel('Price per person').fill('45');
  await capture('event-form-paid');

  await page.getByRole('button', { name: 'Create event' }).click();
  await expect(page.getByText('Give your event a title.')).toBeInViewport();
  await capture('event-form-errors');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search by city or country').fill('aus');
  await capture('event-form-timezone');
});
