import { createTestUser, expect, test } from '../support';

test('uploads a profile photo and shows it after a restart', async ({ openPhone }) => {
  const mira = await createTestUser('Mira');
  const phone = await openPhone({ user: mira, path: '/profile/edit' });
  const { page } = phone;
  page.on('filechooser', (chooser) => chooser.setFiles('test/fixtures/photo.jpg'));

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: /Save/ }).click();
  await expect.poll(async () => (await mira.api.get('/me')).avatarUrl).not.toBeNull();
  await phone.openApp('/profile');

  await expect(page.locator('img').first()).toHaveJSProperty('naturalWidth', 512);
});
