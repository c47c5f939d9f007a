import {
  createTestEvent,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  test,
} from '../support';
import { chooseFile, OCR_WAIT_OPTIONS, RECEIPT_PATH } from '../support/expense-actions';

test('three people go from a scanned receipt to confirmed settlements and zero balances', async ({
  openPhone,
}) => {
  test.slow();
  const users = await Promise.all(['Mira', 'Jonas', 'Priya'].map((name) => createTestUser(name)));
  const event = await createTestEvent(users[0], { members: users.slice(1) });
  const path = `/events/${event.id}/expenses`;
  const [mira, jonas, priya] = await Promise.all(users.map((user) => openPhone({ user, path })));

  await test.step('Mira scans the bill', async () => {
    await pressButton(mira, 'Scan a receipt');
    await chooseFile(mira, 'Take photo', RECEIPT_PATH);
    await expect(mira.page.getByLabel('Total in EUR')).toHaveValue('86.40', OCR_WAIT_OPTIONS);
    await pressButton(mira, 'Continue');
    await mira.page.getByRole('textbox', { name: 'Title' }).fill('Dinner');
    await pressButton(mira, 'Save expense');
    await expect(getVisibleText(jonas, 'your share €28.80')).toBeVisible();
  });

  await test.step('Mira requests the share of Jonas, who pays it', async () => {
    for (const phone of [mira, jonas, priya]) await pressButton(phone, 'Settle up');
    await mira.page.getByRole('button', { name: 'Request' }).first().click();
    await expect(getVisibleText(jonas, 'Requested')).toBeVisible();
    await pressButton(jonas, 'Mark as paid');
    await pressButton(jonas, 'Save payment');
    await pressButton(mira, 'Confirm');
    await expect(getVisibleText(jonas, /^Confirmed/)).toBeVisible();
  });

  await test.step("Mira disputes Priya's payment, and confirms it when it is paid again", async () => {
    await pressButton(priya, 'Mark as paid');
    await pressButton(priya, 'Save payment');
    await pressButton(mira, 'Not received');
    await pressButton(mira, 'Dispute payment');
    await expect(getVisibleText(priya, 'Disputed')).toBeVisible();
    await pressButton(priya, 'Mark as paid');
    await pressButton(priya, 'Save payment');
    await pressButton(mira, 'Confirm');
  });

  for (const phone of [mira, jonas, priya]) {
    await expect(getVisibleText(phone, 'All settled up')).toBeVisible();
    await pressButton(phone, 'Back');
    await expect(getVisibleText(phone, '€0.00')).toHaveCount(3);
  }
});
