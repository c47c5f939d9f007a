import { randomUUID } from 'node:crypto';

import {
  createEmailAddress,
  createTestEvent,
  createTestUser,
  expect,
  getSignInCode,
  test,
} from '../support';

test('signs in by phone, completes the profile and signs out', async ({ openPhone }) => {
  const { page, restartApp } = await openPhone();

  await page.getByRole('button', { name: 'Continue with phone' }).click();
  await expect(page.getByLabel('Phone number')).toBeFocused();
  await page.keyboard.type('07700 900123');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(await getSignInCode('+447700900123'));
  await page.getByLabel('Display name').fill('Mira');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await expect(page.getByText('Plan something')).toBeVisible();

  await restartApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Mira' })).toBeVisible();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByRole('button', { name: 'Continue with phone' })).toBeVisible();
});

test('joins from an invite link that opens while signed out', async ({ openPhone }) => {
  const organiser = await createTestUser('Mira');
  const event = await createTestEvent(organiser, { title: 'Lake weekend' });
  const invite = await organiser.api.post(`/events/${event.id}/invites`, { id: randomUUID() });
  const { page } = await openPhone({ path: `/join/${invite.token}` });
  await expect(page.getByRole('heading', { name: 'Lake weekend' })).toBeVisible();

  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await expect(page.getByLabel('Display name')).toHaveValue('Alex');
  await page.getByRole('button', { name: 'Save and continue' }).click();
  await page.getByRole('button', { name: /^Join/ }).click();

  await expect(page.getByRole('button', { name: /^2 going/ })).toBeVisible();
});

test('offers a retry when the code request times out', async ({ openPhone }) => {
  const { page, holdRequests } = await openPhone();
  const releaseRequests = await holdRequests('POST /auth/request-code');
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByLabel('Email address').fill(createEmailAddress());
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(/That took too long/)).toBeVisible({ timeout: 60_000 });
  await releaseRequests();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
});
