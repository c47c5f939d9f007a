import { demo, expect, getDemoUser, pressButton, test, type Phone } from '../support';

// Headless Chromium renders the map in software.
test.slow();

async function scrollToHeading({ page }: Phone, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .last()
    .evaluate((heading) => {
      heading.style.scrollMarginTop = '110px';
      heading.scrollIntoView();
    });
}

test('itinerary and route map', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${demo.events.roadTrip.id}`,
  });
  const { page } = phone;
  await expect(page.getByText('Rosenheim')).toBeVisible();
  await scrollToHeading(phone, 'Itinerary');
  await phone.capture('plan-itinerary');

  await pressButton(phone, 'View route on map');
  await expect(page.getByRole('img', { name: 'Stop 2, Rosenheim' })).toBeVisible();
  await phone.capture('plan-map');

  await page.getByRole('radio', { name: /^Day 3/ }).click();
  await phone.capture('plan-map-day');
});

test('route map loading and error', async ({ createPhone }) => {
  const phone = await createPhone({ user: getDemoUser('mira') });
  await phone.failRequests('GET /events/*/plan');
  const releaseRequests = await phone.holdRequests('GET /events/*/plan');
  await phone.openApp(`/events/${demo.events.roadTrip.id}/plan`);
  await expect(phone.page.getByRole('heading', { name: 'Itinerary' })).toBeVisible();
  await phone.capture('plan-map-loading');

  await releaseRequests();
  await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture('plan-map-error');
});

test('trek', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('priya'),
    path: `/events/${demo.events.trek.id}/plan`,
  });
  await expect(phone.page.getByRole('img', { name: 'Stop 2, Scharnitz' })).toBeVisible();
  await phone.capture('plan-map-trek');
});

test('agenda', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${demo.events.workshop.id}`,
  });
  const { page } = phone;
  await expect(page.getByText('Coil building')).toBeVisible();
  await scrollToHeading(phone, 'Agenda');
  await phone.capture('plan-agenda');

  await pressButton(phone, 'Edit plan');
  await page.getByRole('button', { name: /^Welcome and coffee/ }).click();
  await scrollToHeading(phone, 'Agenda');
  await phone.capture('plan-editor-agenda');
});

test('extremes', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('leo'),
    path: `/events/${demo.events.extremes.id}`,
  });
  await expect(phone.page.getByText('Phra Nakhon Si Ayutthaya')).toBeVisible();
  await scrollToHeading(phone, 'Itinerary');
  await phone.capture('plan-extremes');
});

test('editor', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/event-form/${demo.events.roadTrip.id}`,
  });
  const { page } = phone;
  await scrollToHeading(phone, 'Itinerary');
  await phone.capture('plan-editor');

  await page.getByRole('button', { name: /^Rosenheim/ }).click();
  await page.getByRole('button', { name: 'Move up' }).scrollIntoViewIfNeeded();
  await phone.capture('plan-editor-stop');

  await pressButton(phone, 'Add a stop');
  await phone.capture('place-search-exact');

  await pressButton(phone, 'Drop a pin on the map');
  await expect(page.locator('canvas')).toBeVisible();
  await phone.capture('place-pin');

  // This key zooms in by two levels.
  await page.locator('canvas').press('Shift+Equal');
  await expect(page.getByText('500 m', { exact: true })).toBeVisible();
  await phone.capture('place-pin-grid');
});
