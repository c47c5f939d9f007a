import {
  createTestEvent,
  createTestUser,
  demo,
  expect,
  getDemoUser,
  getVisibleText,
  pressButton,
  test,
} from '../support';
import { captureQueryStates } from '../support/query-states';

const { roadTrip, workshop, pastTrip, extremes } = demo.events;

/** Screens that need no interaction: name, demo user, path, and a text that shows once loaded. */
const STATIC_SCREENS = [
  ['event-detail-not-found', 'noor', `/events/${roadTrip.id}`, 'No longer available'],
  ['event-detail-refund-pending', 'leo', `/events/${workshop.id}`, 'Refund pending'],
  ['event-detail-refunded', 'jonas', `/events/${workshop.id}`, 'no longer going'],
  ['event-join-expired', 'noor', '/join/demo-expired', 'Invite expired'],
] as const;

for (const [name, userName, path, expectedText] of STATIC_SCREENS) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone({ user: getDemoUser(userName), path });
    await expect(phone.page.getByText(expectedText).last()).toBeVisible();
    await phone.capture(name);
  });
}

async function captureWithText(phone, name, expectedText) {
  await expect(getVisibleText(phone, expectedText).first()).toBeVisible();
  await phone.capture(name);
}

async function scrollListToEnd(phone) {
  await getVisibleText(phone, 'Describe a trip, get a plan').hover();
  await phone.page.mouse.wheel(0, 5000);
}

test('event-list', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  await captureQueryStates(phone, {
    name: 'event-list',
    path: '/',
    requests: ['GET /events'],
    expectedText: 'Over the Alps to Venice',
  });

  await scrollListToEnd(phone);
  await captureWithText(phone, 'event-list-scrolled', 'Tegernsee weekend');
});

test('event-detail', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  await captureQueryStates(phone, {
    name: 'event-detail',
    path: `/events/${roadTrip.id}`,
    requests: ['GET /events', 'GET /events/*'],
    expectedText: 'Co-organiser',
  });

  await getVisibleText(phone, 'Leo').scrollIntoViewIfNeeded();
  await phone.capture('event-detail-scrolled');

  await pressButton(phone, 'More options');
  await expect(getVisibleText(phone, 'Edit event')).toBeInViewport();
  await phone.capture('event-detail-menu');
});

test('event-ended', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('leo'), path: `/events/${pastTrip.id}` });
  await captureWithText(phone, 'event-detail-ended', 'Mira is the organiser');

  await pressButton(phone, 'Invite');
  await captureWithText(phone, 'event-invite-ended', 'This event has ended');
});

test('event-extremes', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('sofia'), path: `/events/${extremes.id}` });
  await captureWithText(phone, 'event-detail-extremes', "You're the organiser");

  await pressButton(phone, 'Manage');
  await expect(phone.page.getByLabel('Search by name')).toBeVisible();
  await phone.capture('event-participants-extremes');

  await phone.page.getByLabel('Search by name').fill('ma');
  await phone.capture('event-participants-search');

  await pressButton(phone, 'Back');
  await pressButton(phone, 'Back');
  await scrollListToEnd(phone);
  await captureWithText(phone, 'event-list-extremes', /twenty-fifth/);
});

test('event-lifecycle', async ({ openPhone }) => {
  const user = await createTestUser('Hannah');
  const event = await createTestEvent(user, { status: 'draft', type: 'trek', title: 'Zugspitze' });
  const phone = await openPhone({ user, path: `/events/${event.id}` });
  await captureWithText(phone, 'event-detail-draft', 'Hannah (you)');

  await pressButton(phone, 'Invite');
  await captureWithText(phone, 'event-invite-draft', 'Publish first');

  await user.api.patch(`/events/${event.id}`, { status: 'published' });
  await captureWithText(phone, 'event-invite-empty', 'Create link');

  await pressButton(phone, 'Back');
  await user.api.patch(`/events/${event.id}`, { status: 'cancelled' });
  await captureWithText(phone, 'event-detail-cancelled', 'Cancelled');
});

test('event-invite', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  await captureQueryStates(phone, {
    name: 'event-invite',
    path: `/events/${roadTrip.id}/invite`,
    requests: ['GET /events/*/invites'],
    expectedText: 'Share link',
  });

  await getVisibleText(phone, 'New group').scrollIntoViewIfNeeded();
  await phone.capture('event-invite-groups');
});

test('event-join', async ({ createPhone }) => {
  await captureQueryStates(await createPhone({ user: getDemoUser('noor') }), {
    name: 'event-join',
    path: '/join/demo-workshop',
    requests: ['GET /invites/*'],
    expectedText: 'Join event',
  });
});

test('event-join-full', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('noor'), path: '/join/demo-full-trek' });
  await captureWithText(phone, 'event-join-full', 'Event full');

  await pressButton(phone, 'Go to my events');
  await captureWithText(phone, 'event-list-empty', 'Plan something');
});

test('event-form', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/event-form' });
  const { page, capture } = phone;
  await expect(page.getByLabel('Title')).toBeVisible();
  await capture('event-form');

  await page.getByRole('switch').click();
  await page.getByLabel('Price per person').fill('45');
  await capture('event-form-paid');

  await pressButton(phone, 'Create event');
  await expect(page.getByText('Give your event a title.')).toBeInViewport();
  await capture('event-form-errors');

  await pressButton(phone, /^Time zone/);
  await page.getByLabel('Search by city or country').fill('aus');
  await capture('event-form-timezone');
});

test('event-form-edit', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: `/event-form/${workshop.id}` });
  await captureWithText(phone, 'event-form-edit', 'Save changes');

  await phone.goOffline();
  await pressButton(phone, 'Save changes');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.capture('event-form-offline');
});
