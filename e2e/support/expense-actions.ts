import { join } from 'node:path';

import { expect, type FileChooser } from '@playwright/test';

import { getApiUrl } from './environment';
import type { Phone } from './phone';
import type { TestUser } from './test-user';
import { getVisibleText, pressButton } from './user-actions';

/** A drawn restaurant bill of EUR 86.40, dated 3 July 2026. */
export const RECEIPT_PATH = join(__dirname, '../../test/fixtures/receipt.jpg');
export const OCR_WAIT_OPTIONS = { timeout: 60_000 };

export async function chooseFile(
  phone: Phone,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await pressButton(phone, buttonName);
  await (await chooser).setFiles(file);
}

export function buildCsvFile(name: string, text: string) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** `users` are the people of the member columns. The first is the event's organiser. */
export async function importCsv(users: TestUser[], eventId: string, csv: string): Promise<void> {
  const path = `/events/${eventId}/expense-imports?members=${users.map(({ id }) => id).join()}`;
  const response = await fetch(getApiUrl() + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${users[0]?.token}`, 'Content-Type': 'text/csv' },
    body: csv,
  });
  if (!response.ok) throw new Error(`POST ${path} returned ${response.status}`);
}

/** Opens the form from an event's Expenses screen, and leaves it unsaved. */
export async function fillExpenseForm(phone: Phone, title: string, amount: string): Promise<void> {
  await pressButton(phone, 'Add expense');
  await phone.page.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await phone.page.getByRole('textbox', { name: 'Title' }).fill(title);
}

/** Adds an equally split expense from an event's Expenses screen. */
export async function addExpense(phone: Phone, title: string, amount: string): Promise<void> {
  await fillExpenseForm(phone, title, amount);
  await pressButton(phone, 'Save expense');
  await expect(getVisibleText(phone, title)).toBeVisible();
}

/** Presses an item of the menu of an event's Expenses screen. */
export async function openLedgerTool(phone: Phone, name: string | RegExp): Promise<void> {
  await pressButton(phone, 'More options');
  await phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}
