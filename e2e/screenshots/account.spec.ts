import { randomUUID } from 'node:crypto';

import {
  createEmailAddress,
  createTestEvent,
  createTestUser,
  demo,
  expect,
  getDemoUser,
  test,
} from '../support';

async function submitEmail(page, address = createEmailAddress()) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(address);
  await page.getByRole('button', { name: 'Send code' }).click();
}

test('sign-in', async ({ createPhone }) => {
  const phone = await createPhone();
  const { page } = phone;
  const releaseRequests = await phone.holdRequests('GET /auth/methods');
  await phone.openApp();
  await expect(page.getByText('Go places together')).toBeVisible();
  await phone.capture('account-sign-in-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Continue with phone' })).toBeVisible();
  await phone.capture('account-sign-in');

  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await phone.capture('account-sign-in-phone');

  await page.getByRole('button', { name: /^Country code/ }).click();
  await page.getByLabel('Search countries').fill('ind');
  await phone.capture('account-sign-in-country');

  await page.getByRole('radio', { name: /^India/ }).click();
  await page.getByLabel('Phone number').fill('98765');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('account-sign-in-invalid');

  await phone.failRequests('POST /auth/request-code', {
    status: 503,
    code: 'email_delivery_failed',
  });
  await page.getByRole('button', { name: 'Back' }).click();
  await submitEmail(page, 'mira@example.com');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('account-sign-in-error');

  await phone.goOffline();
  await phone.restartApp();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await phone.capture('account-sign-in-offline');
});

test('invite while signed out', async ({ openPhone }) => {
  const organiser = await createTestUser('Mira');
  const event = await createTestEvent(organiser, { title: 'Over the Alps to Venice' });
  const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
  const phone = await openPhone({ path: `/join/${invite.token}` });
  await expect(phone.page.getByText("You're invited")).toBeVisible();
  await phone.capture('account-sign-in-invited');

  await phone.failRequests('GET /invites/*', { status: 410, code: 'invite_expired' });
  await phone.restartApp();
  await expect(phone.page.getByText(/no longer works/)).toBeVisible();
  await phone.capture('account-sign-in-invite-expired');
});

test('code entry', async ({ openPhone }) => {
  const { page, capture } = await openPhone();
  await submitEmail(page, 'mira.sharma@example.com');
  await page.getByLabel('6-digit code').fill('482');
  await capture('account-code');

  await page.getByLabel('6-digit code').fill('482913');
  await expect(page.getByText('Code not valid')).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await expect(page.getByRole('button', { name: 'Resend code' })).toBeVisible();
  await capture('account-code-invalid');
});

test('profile setup', async ({ openPhone }) => {
  const phone = await openPhone({ user: await createTestUser('') });
  const { page } = phone;
  await expect(page.getByLabel('Display name')).toBeVisible();
  await phone.capture('account-setup');

  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await phone.capture('account-setup-invalid');

  await page.getByLabel('Display name').fill('Mira');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await phone.capture('account-setup-offline');
});

test('profile', async ({ openPhone }) => {
  const { page, capture } = await openPhone({ user: getDemoUser('mira'), path: '/profile' });
  await expect(page.getByRole('heading', { name: 'Mira' })).toBeVisible();
  await capture('account-profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await expect(page.getByLabel('Display name')).toBeVisible();
  await capture('account-edit-profile');

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
  await capture('account-photo-menu');
});

test('profile states', async ({ createPhone }) => {
  const user = await createTestUser('Maximiliane Wolkenstein-Rodenegg von Hohenschwanga');
  const phone = await createPhone({ user });
  const { page } = phone;
  const restoreRequests = await phone.failRequests('GET /me');
  const releaseRequests = await phone.holdRequests('GET /me');
  await phone.openApp('/profile');
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await phone.capture('account-profile-loading');

  await releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('account-profile-error');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: user.displayName })).toBeVisible();
  await phone.goOffline();
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await phone.capture('account-profile-extremes-offline');
});

test('sign-out with an unsent message', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('priya'),
    path: `/chats/${demo.events.pastTrip.chatId}`,
  });
  const { page } = phone;
  await page.getByRole('textbox', { name: 'Message' }).fill('See you there');
  await phone.goOffline();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  await phone.failRequests('POST /chats/*/messages');
  await phone.goOnline();
  await phone.openApp('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Stay signed in' })).toBeInViewport({ ratio: 1 });
  await phone.capture('account-sign-out-warning');
});
