import { createTestUser, expect, getApiUrl, getVisibleText, pressButton, test } from '../support';

test('acceptance 2: a sentence becomes a four-day road trip that prefills Create Event', async ({
  openPhone,
}) => {
  const phone = await openPhone({ user: await createTestUser('Mira') });
  const { page } = phone;
  const dayChips = page.getByRole('radio', { name: /^Day \d/ });
  const expectedDays = [/^Fri \d+/, /^Sat \d+/, /^Sun \d+/, /^Mon \d+/];
  const requestOrigins = new Set<string>();
  page.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await pressButton(phone, 'Plan with assistant');
  await page
    .getByLabel('Describe your plan')
    .fill('road trip to the mountains next Friday for 4 days from the city');
  await pressButton(phone, 'Draft my plan');
  await expect(page.getByRole('heading', { name: 'Where are you starting from?' })).toBeVisible();
  await page.getByRole('radio', { name: 'Find a place' }).click();
  await page.getByLabel('Search for a town or city').fill('Munich');
  await pressButton(phone, 'Munich, Bavaria, Germany');
  await pressButton(phone, 'Continue');

  await test.step('the draft has four dated days and stops on the map', async () => {
    await expect(dayChips).toHaveText(expectedDays);
    await expect(page.getByRole('img', { name: /^Stop 1, Munich/ })).toBeInViewport();
    await expect(page.getByRole('img', { name: /^Stop 2, / })).toBeInViewport();
    await expect(getVisibleText(phone, /^\d+ km · about/).first()).toBeVisible();
  });

  await test.step('the map contacts no other host', async () => {
    await expect(page.locator('[data-map-rendering]')).toHaveCount(0, { timeout: 30_000 });
    expect(requestOrigins).toEqual(new Set([new URL(page.url()).origin, getApiUrl()]));
  });

  await test.step('Create Event is prefilled', async () => {
    await pressButton(phone, 'Use draft');
    await expect(page.getByRole('button', { name: 'Starting from, Munich' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Road trip' })).toBeChecked();
    await expect(dayChips).toHaveText(expectedDays);
  });

  await test.step('the saved event shows the itinerary', async () => {
    await pressButton(phone, 'Create event');
    await expect(page.getByRole('button', { name: 'View route on map' })).toBeVisible();
    await expect(dayChips).toHaveText(expectedDays);
  });
});
