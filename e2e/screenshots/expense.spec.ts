import {
  demo,
  expect,
  getDemoUser,
  getVisibleText,
  pressButton,
  test,
  type Phone,
} from '../support';
import { fillExpenseForm, openLedgerTool } from '../support/expense-actions';

const ROAD_TRIP_PATH = `/events/${demo.events.roadTrip.id}`;
const EXTREMES_PATH = `/events/${demo.events.extremes.id}`;
const TREK_PATH = `/events/${demo.events.trek.id}`;
const PAST_TRIP_PATH = `/events/${demo.events.pastTrip.id}`;

async function captureAndGoBack(phone: Phone, name: string, expectedText: string | RegExp) {
  await expect(getVisibleText(phone, expectedText).first()).toBeVisible();
  await phone.capture(`expense-${name}`);
  await pressButton(phone, 'Back');
}

const STATIC_SCREENS = [
  ['tab', 'mira', '/expenses', 'By event'],
  ['tab-empty', 'noor', '/expenses', 'Split costs, stay friends'],
  ['tab-extremes', 'leo', '/expenses', 'By event'],
  ['list', 'mira', `${ROAD_TRIP_PATH}/expenses`, 'Group total'],
  ['list-settled', 'mira', `${PAST_TRIP_PATH}/expenses`, 'Group total'],
  ['list-empty', 'mira', `${TREK_PATH}/expenses`, 'No expenses yet'],
  ['settle-up', 'mira', `${ROAD_TRIP_PATH}/settle-up`, 'Your payments'],
  ['settle-up-empty', 'mira', `${PAST_TRIP_PATH}/settle-up`, 'All settled up'],
  ['settle-up-extremes', 'leo', `${EXTREMES_PATH}/settle-up`, 'Your payments'],
  ['spending-empty', 'mira', `${TREK_PATH}/spending`, 'No expenses yet'],
  ['repeating-empty', 'mira', `${TREK_PATH}/repeating-expenses`, 'Nothing repeats yet'],
  ['claim-unknown', 'noor', '/claim/unknown', "This link doesn't work"],
] as const;

for (const [name, userKey, path, expectedText] of STATIC_SCREENS) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone({ user: getDemoUser(userKey), path });
    await expect(phone.page.getByText(expectedText)).toBeVisible();
    await phone.capture(`expense-${name}`);
  });
}

const UNLISTED_EXPENSE_ID = '00000000-0000-4000-8000-000000000000';
const REQUESTS_BY_SCREEN = [
  ['tab', '/expenses', 'GET /me/balances'],
  ['list', `${ROAD_TRIP_PATH}/expenses`, 'GET /events/*/expenses'],
  ['form', `${ROAD_TRIP_PATH}/expense-form`, 'GET /events/*/participants'],
  ['detail', `${ROAD_TRIP_PATH}/expenses/${UNLISTED_EXPENSE_ID}`, 'GET /expenses/*'],
  ['balance', `${ROAD_TRIP_PATH}/balances/${demo.users.leo.id}`, 'GET /events/*/balances'],
  ['settle-up', `${ROAD_TRIP_PATH}/settle-up`, 'GET /events/*/settlements'],
  ['spending', `${ROAD_TRIP_PATH}/spending`, 'GET /events/*/spending'],
  ['repeating', `${ROAD_TRIP_PATH}/repeating-expenses`, 'GET /events/*/recurrences'],
  ['claim', '/claim/token', 'GET /claims/*'],
] as const;

for (const [name, path, request] of REQUESTS_BY_SCREEN) {
  test(`${name} loading and error`, async ({ createPhone }) => {
    const phone = await createPhone({ user: getDemoUser('mira') });
    await phone.failRequests(request);
    const releaseRequests = await phone.holdRequests(request);
    await phone.openApp(path);
    await expect(phone.page.getByLabel('Loading').filter({ visible: true })).toBeVisible();
    await phone.capture(`expense-${name}-loading`);

    await releaseRequests();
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
  await phone.waitForStoredText(`${ROAD_TRIP_PATH}/settlement-plan`);
  await phone.goOffline();
  await fillExpenseForm(phone, 'Parking', '18');
  await page.getByRole('button', { name: 'Save expense' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await phone.capture('expense-list-offline');
  await pressButton(phone, 'Settle up');
  await expect(getVisibleText(phone, 'Your payments')).toBeVisible();
  await phone.capture('expense-settle-up-offline');
  await pressButton(phone, 'Back');

  await openLedgerTool(phone, 'Spending');
  await captureAndGoBack(phone, 'spending-offline', 'No signal');
  await pressButton(phone, 'Add expense');
  await expect(getVisibleText(phone, 'Paid by you')).toBeVisible();
  await phone.capture('expense-form-offline');
  await pressButton(phone, 'Close');

  await phone.goOnline();
  await expect(page.getByText('Not saved')).toBeVisible();
  await phone.capture('expense-list-rejected');

  await phone.goOffline();
  await pressButton(phone, 'Back');
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(getVisibleText(phone, 'Not saved')).toBeVisible();
  await phone.capture('expense-tab-offline');
});

test('household', async ({ openPhone }) => {
  const phone = await openPhone({
    user: getDemoUser('mira'),
    path: `/events/${demo.events.household.id}/expenses`,
  });
  await pressButton(phone, /^Jonas \+/);
  await captureAndGoBack(phone, 'balance', 'Paid for expenses');
  await pressButton(phone, 'More options');
  await expect(getVisibleText(phone, 'Spending')).toBeInViewport();
  await phone.capture('expense-menu');
  await pressButton(phone, 'Spending');
  await expect(getVisibleText(phone, 'By category')).toBeVisible();
  await phone.capture('expense-spending');
  await phone.page.getByRole('radio', { name: 'Your share' }).click();
  await phone.page.getByRole('radiogroup', { name: 'Months' }).getByRole('radio').last().click();
  await captureAndGoBack(phone, 'spending-month', 'All months');
  await openLedgerTool(phone, 'Repeating expenses');
  await pressButton(phone, /^Internet Every month/);
  await captureAndGoBack(phone, 'detail', 'Repeats');
  await captureAndGoBack(phone, 'repeating', /^Each repeat/);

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
  await fillExpenseForm(phone, 'Lunch in Salzburg', '100.00');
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

test('ledger extremes', async ({ openPhone }) => {
  const phone = await openPhone({ user: getDemoUser('sofia'), path: `${EXTREMES_PATH}/expenses` });
  await expect(phone.page.getByText('Group total')).toBeVisible();
  await phone.capture('expense-list-extremes');
  await pressButton(phone, /^You \+/);
  await expect(getVisibleText(phone, 'Balance in EUR')).toBeVisible();
  await phone.capture('expense-balance-extremes');
  await pressButton(phone, 'Back');
  await openLedgerTool(phone, 'Spending');
  await captureAndGoBack(phone, 'spending-extremes', 'Transport');

  await pressButton(phone, 'Search expenses');
  await phone.page.getByRole('textbox', { name: 'Search expenses' }).fill('Charter');
  await expect(getVisibleText(phone, 'Karaoke')).toBeHidden();
  await phone.capture('expense-search-extremes');
  await pressButton(phone, /^Charter flight/);
  await captureAndGoBack(phone, 'detail-extremes', 'Split equally');
  await phone.page.getByRole('textbox', { name: 'Search expenses' }).fill('Zeppelin');
  await expect(getVisibleText(phone, 'No matches')).toBeVisible();
  await phone.capture('expense-search-empty');
  await pressButton(phone, 'Close search');

  await fillExpenseForm(
    phone,
    'Flights for the whole reunion, there and back again',
    '987654321.09',
  );
  await expect(phone.page.getByText('Adds up to')).toBeVisible();
  await phone.capture('expense-form-extremes');
});
