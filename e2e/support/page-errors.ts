import type { ConsoleMessage, Page } from '@playwright/test';

import { getApiUrl } from './environment';

/** Chromium logs every failed request, including a 4xx that is a regular answer of the API. */
function isExpectedRequestFailure(message: ConsoleMessage, failedUrls: Set<string>): boolean {
  // Socket.IO sends its disconnect packet after a test has cut the connection.
  if (message.text().startsWith('WebSocket is already in CLOSING or CLOSED state')) return true;
  if (!message.text().startsWith('Failed to load resource')) return false;
  const { url } = message.location();
  const isApiRefusal = url.startsWith(getApiUrl()) && /status of 4\d\d/.test(message.text());
  return isApiRefusal || failedUrls.has(url);
}

/** Returns a live list of uncaught errors and console errors, except those of `failedUrls`. */
export function collectPageErrors(page: Page, failedUrls: Set<string>): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() !== 'error' || isExpectedRequestFailure(message, failedUrls)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
  return errors;
}
