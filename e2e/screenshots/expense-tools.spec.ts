import {
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
} from '../support';
import {
  buildCsvFile,
  chooseFile,
  OCR_WAIT_OPTIONS,
  RECEIPT_PATH,
} from '../support/expense-actions';

const FILE_NAME = 'ski-week_export.csv';
const CSV = `Date,Description,Category,Cost,Currency,Mira Koch,Jonas Weber,Oma Hilde
3/4/2026,Cabin,Hotel,360.00,EUR,240.00,-120.00,-120.00
3/5/2026,Fondue,Dining out,96.00,CHF,-32.00,64.00,-32.00
3/5/2026,Postcards,General,4.00,EUR,0.00,0.00,0.00
3/8/2026,Jonas paid Mira,Payment,100.00,EUR,-100.00,100.00,0.00`;

async function createTrip() {
  const [mira, jonas] = await Promise.all([createTestUser('Mira'), createTestUser('Jonas')]);
  const event = await createTestEvent(mira, { members: [jonas] });
  return { mira, eventPath: `/events/${event.id}` };
}

test('receipt', async ({ openPhone }) => {
  const { mira, eventPath } = await createTrip();
  const phone = await openPhone({ user: mira, path: `${eventPath}/expenses` });
  const { page } = phone;
  await pressButton(phone, 'Scan a receipt');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await phone.capture('expense-scan-camera');

  await chooseFile(phone, 'Take photo', RECEIPT_PATH);
  await expect(getVisibleText(phone, 'Check the receipt')).toBeVisible();
  await phone.capture('expense-scan-reading');
  await expect(page.getByLabel('Total in EUR')).toHaveValue('86.40', OCR_WAIT_OPTIONS);
  await phone.capture('expense-scan-review');

  await pressButton(phone, 'Continue');
  await page.getByRole('textbox', { name: 'Title' }).fill('Dinner by the lake');
  await page.getByRole('button', { name: 'Repeat' }).scrollIntoViewIfNeeded();
  await phone.capture('expense-form-receipt');
  await pressButton(phone, 'Save expense');
  await pressButton(phone, /you lent/);
  await expect(getVisibleText(phone, 'Split equally')).toBeVisible();
  await phone.capture('expense-detail-receipt');
  await pressButton(phone, 'View receipt');
  await expect(page.getByRole('img', { name: 'Photo of the receipt' })).toBeVisible();
  await phone.capture('expense-receipt');
});

test('receipt offline and denied', async ({ openPhone }) => {
  const { mira, eventPath } = await createTrip();
  const phone = await openPhone({ user: mira, path: `${eventPath}/expenses` });
  await pressButton(phone, 'Scan a receipt');
  await phone.goOffline();
  await chooseFile(phone, 'Take photo', RECEIPT_PATH);
  await expect(getVisibleText(phone, /needs a connection/)).toBeVisible();
  await phone.capture('expense-scan-offline');

  await pressButton(phone, 'Close');
  await phone.page.evaluate(() => localStorage.setItem('device:cameraPermission', 'denied'));
  await pressButton(phone, 'Scan a receipt');
  await expect(getVisibleText(phone, 'Open Settings')).toBeVisible();
  await phone.capture('expense-scan-denied');
});

test('import and claim', async ({ openPhone }) => {
  const { mira, eventPath } = await createTrip();
  const phone = await openPhone({ user: mira, path: `${eventPath}/expenses` });
  await pressButton(phone, /^Import from Splitwise/);
  await chooseFile(phone, 'Choose a file', buildCsvFile(FILE_NAME, CSV.replace('64.00', '46.00')));
  await expect(getVisibleText(phone, /^Row 3/)).toBeVisible();
  await phone.capture('expense-import-error');

  await chooseFile(phone, 'Choose a file', buildCsvFile(FILE_NAME, CSV));
  await phone.page.getByRole('radio', { name: '4 Mar' }).click();
  await phone.capture('expense-import-review');
  await pressButton(phone, 'Import');
  await pressButton(phone, /^Oma Hilde Guest/);
  await expect(getVisibleText(phone, 'Share link')).toBeVisible();
  await phone.capture('expense-balance-guest');

  const { items } = await mira.api.get(`${eventPath}/participants`);
  const { url } = await mira.api.get(`${eventPath}/guests/${items[2].userId}/claim-link`);
  const guestPhone = await openPhone({
    user: await createTestUser('Hilde'),
    path: new URL(url).pathname,
  });
  await expect(getVisibleText(guestPhone, 'Are you Oma Hilde?')).toBeVisible();
  await guestPhone.capture('expense-claim');

  await pressButton(guestPhone, "Yes, that's me");
  await expect(guestPhone.page.getByText('Group total')).toBeVisible();
  await phone.failRequests('GET /claims/*', { status: 410, code: 'claim_used' });
  await phone.openApp(new URL(url).pathname);
  await expect(getVisibleText(phone, 'This link has been used')).toBeVisible();
  await phone.capture('expense-claim-used');
});
