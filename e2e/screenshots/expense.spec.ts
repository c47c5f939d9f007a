import {
  demo,
  expect,
  getDemoUser,
  getVisibleText,
  pressButton,
  test,
  type Phone,
} from '../support';

const ROAD_TRIP_PATH = `/events/${demo.events.roadTrip.id}`;
const EXTREMES_PATH = `/events/${demo.events.extremes.id}`;
const PAST_TRIP_PATH = `/events/${demo.events.pastTrip.id}`;

async function fillExpenseForm({ page }: Phone, amount: string, title: string) {
  await page.getByRole('button', { name: 'Add expense' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

const STATIC_SCREENS = [
  ['tab', 'mira', '/expenses', 'By event'],
  ['tab-empty', 'noor', '/expenses', 'Split costs, stay friends'],
  ['tab-extremes', 'leo', '/expenses', 'By event'],
  ['list', 'mira', `${ROAD_TRIP_PATH}/expenses`, 'Group total'],
  ['list-settled', 'mira', `${PAST_TRIP_PATH}/expenses`, 'Group total'],
  ['list-empty', 'mira', `/events/${demo.events.trek.id}/expenses`, 'No expenses yet'],
  ['list-extremes', 'sofia', `${EXTREMES_PATH}/expenses`, 'Group total'],
  ['settle-up', 'mira', `${ROAD_TRIP_PATH}/settle-up`, 'Your payments'],
  ['settle-up-empty', 'mira', `${PAST_TRIP_PATH}/settle-up`, 'All settled up'],
  ['settle-up-extremes', 'leo', `${EXTREMES_PATH}/settle-up`, 'Your payments'],
] as const;

for (const [name, userKey, path, expectedText] of STATIC_SCREENS) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone({ user: getDemoUser(userKey), path });
    await expect(phone.page.getByText(expectedText)).toBeVisible();
    await phone.capture(`expense-${name}`);
  });
}

const REQUESTS_BY_SCREEN = [
  ['tab', '/expenses', 'GET /me/balances'],
  ['list', `${ROAD_TRIP_PATH}/expenses`, 'GET /events/*/expenses'],
] as const;

for (const [name, path, request] of REQUESTS_BY_SCREEN) {
  test(`${name} loading`, async ({ createPhone }) => {
    const phone = await createPhone({ user: getDemoUser('mira') });
    await phone.holdRequests(request);
    await phone.openApp(path);
    await expect(phone.page.getByRole('heading', { name: 'Expenses' })).toBeVisible();
    await phone.capture(`expense-${name}-loading`);
  });

  test(`${name} error`, async ({ createPhone }) => {
    const phone = await createPhone({ user: getDemoUser('mira') });
    await phone.failRequests(request);
    await phone.openApp(path);
    await expect(phone.page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await phone.capture(`expense-${name}-error`);
  });
}

test('list with an unsent expense', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('leo'), path: `${ROAD_TRIP_PATH}/expenses` });
  const { page } = phone;
  await phone.failRequests('POST /events/*/expenses', {
    status: 422,
    code: 'split_user_not_participant',
  });
  await expect(page.getByText('Group total')).toBeVisible();
  await phone.goOffline();
  await fillExpenseForm(phone, '18', 'Parking');
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await phone.capture('expense-list-offline');

  await phone.goOnline();
  await expect(page.getByText('Not saved')).toBeVisible();
  await phone.capture('expense-list-rejected');
});

test('household', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${demo.events.household.id}/expenses`,
  });

  async function captureAndGoBack(name: string, expectedText: string | RegExp) {
    await expect(getVisibleText(phone, expectedText).first()).toBeVisible();
    await phone.capture(`expense-${name}`);
    await pressButton(phone, 'Back');
  }

  await pressButton(phone, /^Jonas \+/);
  await captureAndGoBack('balance', 'Paid for expenses');
  await pressButton(phone, 'More options');
  await expect(getVisibleText(phone, 'Export as CSV')).toBeInViewport();
  await phone.capture('expense-menu');
  await pressButton(phone, 'Spending by category');
  await captureAndGoBack('spending', 'Bills');
  await pressButton(phone, 'More options');
  await pressButton(phone, 'Repeating expenses');
  await pressButton(phone, /^Internet Every month/);
  await captureAndGoBack('detail', 'Repeats');
  await captureAndGoBack('repeating', /^Each repeat/);

  await pressButton(phone, 'Search expenses');
  await phone.page.getByRole('textbox', { name: 'Search expenses' }).fill('er');
  await expect(getVisibleText(phone, 'Pizza night')).toBeHidden();
  await phone.capture('expense-search');
  await pressButton(phone, 'Close search');

  await pressButton(phone, 'More options');
  await pressButton(phone, /^Add a guest/);
  await expect(getVisibleText(phone, 'Export as CSV')).toBeHidden();
  await phone.capture('expense-add-guest');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await pressButton(phone, 'Settle up');
  await pressButton(phone, 'Mark as paid');
  await expect(getVisibleText(phone, 'Save payment')).toBeInViewport();
  await phone.capture('expense-settle-up-payment');
});

test('form', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('mira'), path: `${ROAD_TRIP_PATH}/expenses` });
  const { page } = phone;
  await fillExpenseForm(phone, '100.00', 'Lunch in Salzburg');
  await page.getByRole('checkbox', { name: 'Leo' }).click();
  await expect(page.getByText('Adds up to €100.00')).toBeVisible();
  await phone.capture('expense-form');

  await page.getByRole('radio', { name: 'Shares' }).click();
  await page.getByRole('button', { name: 'Increase shares for Jonas' }).click();
  await phone.capture('expense-form-shares');

  await page.getByRole('radio', { name: 'Exact' }).click();
  await page.getByLabel('Amount for You').fill('42.50');
  await page.getByLabel('Amount for Jonas').fill('31');
  await phone.capture('expense-form-exact');

  await page.getByRole('button', { name: 'Currency' }).click();
  await expect(page.getByRole('radio', { name: 'USD' })).toBeInViewport();
  await phone.capture('expense-form-currency');

  await page.getByRole('radio', { name: 'CHF' }).click();
  await page.getByRole('radio', { name: 'Equally' }).click();
  await page.getByRole('switch', { name: 'Convert to EUR' }).click();
  await page.getByLabel('1 CHF in EUR').fill('1.07');
  await phone.capture('expense-form-conversion');
});

test('form empty and invalid', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `${ROAD_TRIP_PATH}/expense-form`,
  });
  const { page } = phone;
  await expect(page.getByText('Paid by you')).toBeVisible();
  await phone.capture('expense-form-empty');

  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText('Enter an amount.')).toBeVisible();
  await phone.capture('expense-form-invalid');

  await page.getByRole('button', { name: 'Category' }).click();
  await expect(page.getByRole('radio', { name: 'Fuel' })).toBeInViewport();
  await phone.capture('expense-form-category');
});

test('form extremes', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('leo'), path: `${EXTREMES_PATH}/expenses` });
  await fillExpenseForm(
    phone,
    '987654321.09',
    'Flights for the whole reunion, there and back again',
  );
  await expect(phone.page.getByText('Adds up to')).toBeVisible();
  await phone.capture('expense-form-extremes');
});
