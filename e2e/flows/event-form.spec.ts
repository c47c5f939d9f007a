import { createTestUser, expect, test } from '../support';

test('a retry after a lost response creates one event with the latest edits', async ({
  openPhone,
}) => {
  const user = await createTestUser('Mira');
  const phone = await openPhone({ user, path: '/event-form' });
  const { page } = phone;
  await page.getByLabel('Title').fill('Alps');
  await page.getByRole('button', { name: /^Starting from/ }).click();
  await page.getByLabel('Search for a town or city').fill('Munich');
  await page.getByRole('button', { name: 'Munich, Bavaria, Germany' }).click();
  await phone.dropNextResponse('POST /events');
  await page.getByRole('button', { name: 'Create event' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByLabel('Title').fill('Dolomites');
  await page.getByRole('button', { name: 'Create event' }).click();

  await expect(page.getByRole('heading', { name: 'Dolomites' })).toBeVisible();
  expect((await user.api.get('/events')).items).toMatchObject([{ title: 'Dolomites' }]);
});
