import { readFile } from 'node:fs/promises';

import dayjs from 'dayjs';

import {
  createInviteLink,
  createTestUser,
  expect,
  getVisibleText,
  pressButton,
  readCopiedText,
  signUp,
  test,
  type Phone,
} from '../support';
import {
  buildCsvFile,
  chooseFile,
  fillExpenseForm,
  OCR_WAIT_OPTIONS,
  openLedgerTool,
  RECEIPT_PATH,
} from '../support/expense-actions';

const SPLITWISE_CSV = `Date,Description,Category,Cost,Currency,Mira Koch,Jonas Weber,Hilde
2024-11-05,Sofa,Furniture,300.00,EUR,200.00,-100.00,-100.00
2024-12-01,Electricity,Electricity,90.00,EUR,-30.00,60.00,-30.00
2024-12-20,Hilde paid Mira,Payment,50.00,EUR,-50.00,0.00,50.00`;

async function pickDate(phone: Phone, buttonName: RegExp, date: dayjs.Dayjs) {
  await pressButton(phone, buttonName);
  await phone.page.getByTestId('date-picker').fill(date.format('YYYY-MM-DD'));
  await pressButton(phone, 'Done');
}

async function repeatMonthly(phone: Phone) {
  await pressButton(phone, /^Repeat/);
  await phone.page.getByRole('radio', { name: 'Every month' }).click();
}

async function expectTexts(phone: Phone, ...texts: string[]) {
  for (const text of texts) await expect(getVisibleText(phone, text).first()).toBeVisible();
}

async function payAndConfirm(sender: Phone, recipient: Phone, amount: string) {
  await expect(getVisibleText(sender, 'You pay Mira')).toBeVisible();
  await pressButton(sender, 'Mark as paid');
  await sender.page.getByLabel('Amount in EUR').fill(amount);
  await pressButton(sender, 'Save payment');
  await expectTexts(sender, 'Paid, not confirmed yet');
  await pressButton(recipient, 'Confirm');
  await expect(getVisibleText(sender, 'Paid, not confirmed yet')).toBeHidden();
  await expect(getVisibleText(recipient, 'Paid, not confirmed yet')).toBeHidden();
}

/** Waits for the clipboard to hold a link whose path matches `pattern`, and returns that path. */
test("three housemates share a year's bills", async ({ openPhone }) => {
  test.slow();
  // The ten days keep the number of monthly repeats the same on any date and across midnight.
  const moveInDate = dayjs().subtract(3, 'month').subtract(10, 'day');
  const jonasUser = await createTestUser('Jonas');
  const mira = await openPhone();
  const { page } = mira;

  const { eventId } =
    await test.step('Mira creates a year-long event, and Jonas joins', async () => {
      await signUp(mira, 'Mira');
      await page.getByRole('tab', { name: 'Expenses' }).click();
      await pressButton(mira, 'Create an event');
      await page.getByRole('textbox', { name: 'Title' }).fill('Our flat');
      await pressButton(mira, /^Starting from/);
      await page.getByLabel('Search for a town or city').fill('Munich');
      await pressButton(mira, 'Munich, Bavaria, Germany');
      await page.getByRole('radio', { name: 'Family' }).click();
      await pickDate(mira, /^Start date/, moveInDate);
      await pickDate(mira, /^End date/, moveInDate.add(1, 'year'));
      await pressButton(mira, 'Create event');
      await expectTexts(mira, "You're the organiser");

      const token = (await createInviteLink(mira)).replace('/join/', '');
      return jonasUser.api.post(`/invites/${token}/accept`);
    });

  await test.step('she adds Hilde, who has no app, by name', async () => {
    await pressButton(mira, 'Expenses');
    await expectTexts(mira, 'No expenses yet');
    await pressButton(mira, /^Add a guest/);
    await page.getByLabel("Guest's name").fill('Hilde');
    await pressButton(mira, 'Add guest');
    await expect(page.getByLabel("Guest's name")).toBeHidden();
  });

  await test.step('she sets up the monthly rent by shares', async () => {
    await fillExpenseForm(mira, 'Rent', '1200');
    await page.getByRole('radio', { name: 'Shares' }).click();
    await pressButton(mira, 'Increase shares for You');
    await repeatMonthly(mira);
    await expectTexts(mira, '€600.00');
    await pressButton(mira, 'Save expense');
    await expectTexts(mira, 'Group total €1,200.00', '+€600.00');
  });

  await test.step('she adds the internet bill that Jonas has paid since they moved in', async () => {
    await fillExpenseForm(mira, 'Internet', '30');
    await pressButton(mira, /Paid by you/);
    await page.getByRole('radio', { name: 'Jonas' }).click();
    await pickDate(mira, /^Date, /, moveInDate);
    await repeatMonthly(mira);
    await expectTexts(mira, 'Every month · adds 3 more up to today');
    await pressButton(mira, 'Save expense');
    await expectTexts(mira, 'Group total €1,320.00', '+€560.00', '−€220.00', '−€340.00');
  });

  await test.step('she scans a receipt for groceries', async () => {
    await pressButton(mira, 'Scan a receipt');
    await chooseFile(mira, 'Take photo', RECEIPT_PATH);
    await expect(page.getByLabel('Total in EUR')).toHaveValue('86.40', OCR_WAIT_OPTIONS);
    await pressButton(mira, 'Continue');
    await page.getByRole('textbox', { name: 'Title' }).fill('Groceries');
    await expectTexts(mira, 'Receipt attached');
    await pressButton(mira, 'Save expense');
    await expectTexts(mira, 'Group total €1,406.40');
  });

  await test.step('she imports their Splitwise file, whose names match by themselves', async () => {
    await openLedgerTool(mira, 'Import from Splitwise');
    await chooseFile(mira, 'Choose a file', buildCsvFile('flat_export.csv', SPLITWISE_CSV));
    await expectTexts(mira, '2 expenses · 1 payment');
    await pressButton(mira, 'Import');
    await expectTexts(mira, 'Group total €1,796.40', '+€737.60', '−€288.80', '−€448.80');
  });

  await test.step('she finds the rent and corrects it', async () => {
    await pressButton(mira, 'Search expenses');
    await page.getByRole('textbox', { name: 'Search expenses' }).fill('rent');
    await expect(getVisibleText(mira, 'Internet')).toHaveCount(0);
    await pressButton(mira, /^Rent You paid/);
    await pressButton(mira, 'Edit expense');
    await page.getByRole('textbox', { name: 'Amount' }).fill('1240');
    await pressButton(mira, 'Save expense');
    await expectTexts(mira, 'Split by shares', '€620.00');
    await pressButton(mira, 'Back');
  });

  await test.step('she finds an old electricity bill', async () => {
    await page.getByRole('textbox', { name: 'Search expenses' }).fill('electric');
    await expectTexts(mira, 'Sun 1 Dec 2024', 'your share €30.00');
    await pressButton(mira, 'Close search');
  });

  await test.step("she looks at the flat's spending and at her share of it", async () => {
    await openLedgerTool(mira, 'Spending');
    await expectTexts(mira, '€1,836.40', '€1,540.00', '€210.00', '€86.40');
    await page.getByRole('radio', { name: 'Your share' }).click();
    await expectTexts(mira, '€818.80');
    await pressButton(mira, 'Back');
  });

  const jonas = await openPhone({ user: jonasUser, path: `/events/${eventId}/settle-up` });

  await test.step('Jonas pays a part of his debt', async () => {
    await pressButton(mira, 'Settle up');
    await payAndConfirm(jonas, mira, '100');
    await expectTexts(mira, '€198.80');
  });

  await test.step('he moves out, which ends the repeating bills and keeps his debt', async () => {
    await jonasUser.api.delete(`/events/${eventId}/participants/${jonasUser.id}`);
    await pressButton(mira, 'Back');
    await expectTexts(mira, 'Has left', '−€198.80');
    await openLedgerTool(mira, 'Repeating expenses');
    await expectTexts(mira, "Won't repeat: someone in it has left");
    await pressButton(mira, 'Back');
  });

  await test.step('he pays the rest from his Expenses tab', async () => {
    await pressButton(jonas, 'Back');
    await jonas.page.getByRole('tab', { name: 'Expenses' }).click();
    await expectTexts(jonas, 'You owe €198.80');
    await pressButton(jonas, /You're no longer in this event/);
    await pressButton(mira, 'Settle up');
    await payAndConfirm(jonas, mira, '198.80');
    await expectTexts(jonas, 'All settled up');
  });

  await test.step('Hilde signs up through her link, claims her share and pays it', async () => {
    await pressButton(mira, 'Back');
    await pressButton(mira, /^Hilde Guest/);
    await pressButton(mira, 'Share link');
    const hilde = await openPhone({ path: await readCopiedText(mira, /\/claim\/\S+/) });
    await signUp(hilde, 'Hilde Berg');
    await expectTexts(hilde, 'Are you Hilde?');
    await pressButton(hilde, "Yes, that's me");
    await expectTexts(hilde, 'You owe', '€458.80');

    await pressButton(mira, 'Back');
    for (const phone of [mira, hilde]) await pressButton(phone, 'Settle up');
    await payAndConfirm(hilde, mira, '458.80');
    await expectTexts(mira, 'All settled up');
  });

  await test.step('Mira exports the ledger', async () => {
    await pressButton(mira, 'Back');
    const download = page.waitForEvent('download');
    await openLedgerTool(mira, 'Export as CSV');
    const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');

    expect(lines).toHaveLength(14);
    expect(lines[0]).toContain('"Mira","Jonas","Hilde Berg"');
    expect(lines[13]).toContain('"EUR",0.00,0.00,0.00');
  });
});
