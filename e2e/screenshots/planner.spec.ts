import { expect, getDemoUser, pressButton, test, type Phone } from '../support';

// Headless Chromium renders the map in software.
test.slow();

async function submitDescription(phone: Phone, text: string) {
  await phone.page.getByLabel('Describe your plan').fill(text);
  await pressButton(phone, 'Draft my plan');
}

async function captureDraft(phone: Phone, name: string) {
  await expect(phone.page.getByRole('img', { name: /^Stop 1, / })).toBeVisible();
  await phone.capture(name);
}

test('road trip', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/planner' });
  const { page } = phone;
  await expect(page.getByText('Try one of these')).toBeVisible();
  await phone.capture('planner-prompt');

  await phone.goOffline();
  await pressButton(phone, 'Draft my plan');
  await expect(page.getByText('The assistant needs a connection')).toBeVisible();
  await phone.capture('planner-prompt-offline');
  await phone.goOnline();

  await submitDescription(phone, 'road trip to the mountains next month for 4 days from the city');
  await page.getByRole('radio', { name: /^Munich/ }).click();
  await page.getByRole('radio').first().click();
  await phone.capture('planner-questions');

  await pressButton(phone, 'Continue');
  await captureDraft(phone, 'planner-draft');

  await pressButton(phone, 'Adjust');
  await expect(page.getByRole('button', { name: 'Update draft' })).toBeVisible();
  await phone.capture('planner-adjust');
});

test('other drafts', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/planner' });
  const descriptions = {
    trek: 'Tour du Mont Blanc from Geneva on 3 July for 6 people',
    workshop: 'Pottery workshop in Lisbon on three Saturdays from next Saturday, 10 to 4, 8 people',
    long: 'One way road trip from Denver to San Francisco next Friday for 4 people',
  };
  for (const [name, text] of Object.entries(descriptions)) {
    await submitDescription(phone, text);
    await captureDraft(phone, `planner-draft-${name}`);
    await pressButton(phone, 'Back');
  }
});

test('loading, conflict and failure', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: '/planner' });
  const { page } = phone;
  await submitDescription(
    phone,
    `Family reunion in Springfield, ${'with everyone from both sides of the family, '.repeat(5)}`,
  );
  await pressButton(phone, 'Continue');
  await page.getByRole('radio', { name: 'Find a place' }).scrollIntoViewIfNeeded();
  await phone.capture('planner-questions-extremes');
  await pressButton(phone, 'Back');

  const releaseRequests = await phone.holdRequests('POST /assistant/plan');
  await submitDescription(
    phone,
    'Drive from Munich to Lisbon and back next Friday, 3 days, 4 people',
  );
  await phone.capture('planner-loading');

  await releaseRequests();
  await expect(page.getByText(/takes at least/)).toBeVisible();
  await phone.capture('planner-too-few-days');

  await phone.failRequests('POST /assistant/plan');
  await page.getByRole('radio').first().click();
  await pressButton(phone, 'Continue');
  await expect(page.getByText("Couldn't build a plan — edit manually")).toBeVisible();
  await phone.capture('planner-failure');
});
