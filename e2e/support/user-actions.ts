import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';
import { createEmailAddress, getSignInCode } from './test-user';

/** Ignores the screens lower in the stack, which stay mounted but hidden. */
export function getVisibleText({ page }: Phone, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton({ page }: Phone, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Signs in with a new email address and completes the profile. */
export async function signUp(phone: Phone, displayName: string): Promise<void> {
  const { page } = phone;
  const email = createEmailAddress();
  await pressButton(phone, 'Continue with email');
  await page.getByLabel('Email address').fill(email);
  await pressButton(phone, 'Send code');

  const codeField = page.getByLabel('6-digit code');
  await expect(codeField).toBeEditable();
  await codeField.fill(await getSignInCode(email));

  await page.getByLabel('Display name').fill(displayName);
  await pressButton(phone, 'Save and continue');
}

/** Waits for the clipboard to match `pattern`, and returns the match. */
export async function readCopiedText({ page }: Phone, pattern: RegExp): Promise<string> {
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toMatch(pattern);
  return pattern.exec(await readClipboard())[0];
}

/** Creates and copies a link from Event Detail, goes back, and returns the link's path. */
export async function createInviteLink(phone: Phone): Promise<string> {
  await pressButton(phone, 'Invite');
  await pressButton(phone, 'Create link');
  await pressButton(phone, 'Copy link');
  const path = await readCopiedText(phone, /\/join\/\S+/);
  await pressButton(phone, 'Back');
  return path;
}

export async function sendMessage(phone: Phone, body: string): Promise<void> {
  const messageField = phone.page.getByRole('textbox', { name: 'Message' });
  await messageField.fill(body);
  await pressButton(phone, 'Send');
  await expect(messageField).toHaveValue('');
}
