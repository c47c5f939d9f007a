import { randomUUID } from 'node:crypto';

import { createTestEvent, createTestUser, expect, getDemoUser, test } from '../support';

test('settings', async ({ openPhone }) => {
  const [mira, leo] = await Promise.all([createTestUser('Mira'), createTestUser('Leo')]);
  await createTestEvent(mira, { members: [leo], title: 'Over the Alps to Venice' });
  await mira.api.put(`/me/blocks/${leo.id}`);
  const { page, capture } = await openPhone({ user: mira, path: '/profile' });
  const pressButton = (name) => page.getByRole('button', { name }).click();

  await pressButton('Sign-in methods');
  await expect(page.getByLabel('Add Google')).toBeVisible();
  await capture('account-sign-in-methods');
  await pressButton('Add Phone');
  await capture('account-add-phone');
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Notifications');
  await expect(page.getByRole('switch', { name: 'Calls' })).toBeVisible();
  await capture('account-notifications');
  await pressButton('Back');

  await pressButton('Licences');
  await expect(page.getByText('GeoNames')).toBeVisible();
  await capture('account-licences');
  await pressButton('Back');
  await page.getByRole('button', { name: 'Sign out' }).evaluate((row) => row.scrollIntoView());
  await capture('account-profile-menu');

  await pressButton('Delete my account');
  await capture('account-delete');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await expect(page.getByText('Hand these over first')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('account-delete-refused');
  await pressButton('Back');

  await pressButton('Blocked people');
  await expect(page.getByLabel('Unblock Leo')).toBeVisible();
  await capture('account-blocked');
  await pressButton('Unblock Leo');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await capture('account-blocked-empty');
});

test('settings states', async ({ openPhone }) => {
  const phone = await openPhone({ user: await createTestUser('Mira'), path: '/profile' });
  const { page } = phone;
  const pressButton = (name) => page.getByRole('button', { name }).click();

  for (const [title, name, route] of [
    ['Sign-in methods', 'sign-in-methods', 'GET /me/sign-in-methods'],
    ['Notifications', 'notifications', 'GET /me/notification-settings'],
  ]) {
    await phone.failRequests(route);
    const releaseRequests = await phone.holdRequests(route);
    await pressButton(title);
    await phone.capture(`account-${name}-loading`);
    await releaseRequests();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await phone.capture(`account-${name}-error`);
    await pressButton('Back');
  }

  await phone.goOffline();
  await pressButton('Blocked people');
  await phone.capture('account-blocked-offline');
});

test('report', async ({ openPhone }) => {
  const [mira, leo] = await Promise.all([createTestUser('Mira'), createTestUser('Leo')]);
  const { chatId } = await createTestEvent(mira, { members: [leo] });
  await leo.api.post(`/chats/${chatId}/messages`, {
    id: randomUUID(),
    kind: 'text',
    body: 'Cheap followers, message me',
  });
  const { page, capture } = await openPhone({ user: mira, path: `/chats/${chatId}` });

  await page.getByText('Cheap followers').click({ delay: 1000 });
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await capture('account-report');
});

test('verification', async ({ openPhone }) => {
  const sofia = await createTestUser('Sofia');
  const { page, capture } = await openPhone({ user: sofia, path: '/verification' });
  page.on('filechooser', (chooser) => chooser.setFiles('test/fixtures/photo.jpg'));

  async function choosePhoto() {
    await page.getByRole('button', { name: 'Choose a photo' }).click();
    await expect(page.getByRole('img', { name: 'ID document' })).toBeVisible();
  }
  async function submitForm() {
    await page.getByRole('button', { name: 'Send for review' }).click();
    await expect(page.getByText("We're checking your details")).toBeVisible();
  }
  async function sendDecision(decision) {
    const { latestRequest } = await sofia.api.get('/me/verification');
    await getDemoUser('staff').api.post(
      `/staff/verification-requests/${latestRequest.id}/decision`,
      decision,
    );
  }

  await expect(page.getByLabel('Legal name')).toBeVisible();
  await capture('account-verification');

  await page.getByLabel('Legal name').fill('Sofia Conti');
  await page.getByLabel('Payout note').fill('Bank transfer before the first session.');
  await choosePhoto();
  await submitForm();
  await capture('account-verification-pending');

  await sendDecision({ status: 'rejected', rejectionReason: 'The photo is too blurred to read.' });
  await choosePhoto();
  await capture('account-verification-rejected');

  await submitForm();
  await sendDecision({ status: 'verified' });
  await expect(page.getByRole('heading', { name: "You're verified" })).toBeVisible();
  await capture('account-verification-verified');
});
