import { expect, getDemoUser, test } from '../support';

test('place search', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/event-form' });
  const { page } = phone;
  const searchField = page.getByLabel('Search for a town or city');
  await page.getByRole('button', { name: /^Starting from/ }).click();
  await expect(page.getByText('Anywhere in the world')).toBeVisible();
  await phone.capture('place-search-prompt');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await phone.capture('place-search-denied');

  const releaseRequests = await phone.holdRequests('GET /places');
  await searchField.fill('Neustadt');
  await phone.capture('place-search-loading');

  await releaseRequests();
  await expect(page.getByText('Wiener Neustadt', { exact: true })).toBeVisible();
  await phone.capture('place-search-results');

  await searchField.fill('zzqqxx');
  await expect(page.getByText('No places found')).toBeVisible();
  await phone.capture('place-search-empty');

  await phone.failRequests('GET /places');
  await searchField.fill('Zermatt');
  await expect(page.getByText("Couldn't search places")).toBeVisible();
  await phone.capture('place-search-error');

  await phone.goOffline();
  await searchField.fill('Innsbruck');
  await expect(page.getByText('Place search needs a connection')).toBeVisible();
  await phone.capture('place-search-offline');
});

test('place label', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/event-form' });
  const { page } = phone;
  await page.getByRole('button', { name: /^Meetup point/ }).click();
  await page.getByLabel('Search for a town or city').fill('Munich Central Station');
  await page.getByRole('button', { name: 'Munich, Bavaria, Germany' }).click();
  await expect(page.getByLabel('Name of the spot')).toHaveValue('Munich Central Station');
  await phone.capture('place-label');

  await page.getByRole('button', { name: 'Use this place' }).click();
  await page.getByRole('button', { name: 'Meetup point, Munich Central Station' }).click();
  await expect(page.getByText('Remove Munich Central Station')).toBeVisible();
  await phone.capture('place-label-edit');
});
