import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { getVisibleText, pressButton } from './user-actions';

interface QueryScreen {
  name: string;
  path: string;
  requests: readonly Parameters<Phone['holdRequests']>[0][];
  /** Shows once the screen has loaded. */
  expectedText: string;
}

/** Captures one screen while loading, after an error, loaded and offline, in one start of the app. */
export async function captureQueryStates(
  phone: Phone,
  { name, path, requests, expectedText }: QueryScreen,
): Promise<void> {
  const { page } = phone;
  // The later interception takes precedence, so a released request then fails.
  const failures = await Promise.all(requests.map((request) => phone.failRequests(request)));
  const holds = await Promise.all(requests.map((request) => phone.holdRequests(request)));
  await phone.openApp(path);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await phone.capture(`${name}-loading`);

  await Promise.all(holds.map((restore) => restore()));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await phone.capture(`${name}-error`);

  await Promise.all(failures.map((restore) => restore()));
  await pressButton(phone, 'Retry');
  await expect(getVisibleText(phone, expectedText).first()).toBeVisible();
  await phone.capture(name);

  await phone.goOffline();
  await expect(getVisibleText(phone, /^You're offline/)).toBeVisible();
  await phone.capture(`${name}-offline`);
  await phone.goOnline();
  await expect(getVisibleText(phone, /^You're offline/)).toBeHidden();
}
