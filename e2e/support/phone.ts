import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { captureScreenshots, FONT_SCALE } from './capture';
import { getApiUrl, getPreviewUrl } from './environment';
import { createNetworkControls, type NetworkControls } from './network';
import { collectPageErrors } from './page-errors';
import type { TestUser } from './test-user';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface PhoneOptions extends BrowserContextOptions {
  /** Without a user, the phone is signed out. */
  user?: TestUser;
}

export interface Phone extends NetworkControls {
  page: Page;
  pageErrors: string[];
  /** Starts the app at the deep link `path`. Storage is kept, and memory is lost. */
  openApp(path?: string): Promise<void>;
  /** Starts the app again at its first screen. */
  restartApp(): Promise<void>;
  /** Resolves once storage contains `text`. The app stores a query shortly after showing it. */
  waitForStoredText(text: string): Promise<void>;
  /** Writes screenshots/<name>-light.png and -dark.png. */
  capture(name: string): Promise<void>;
}

/** The keys are those of dev/preview and src/shared/user-data. */
function buildLocalStorage(user?: TestUser) {
  const items = [
    { name: 'device:apiUrl', value: getApiUrl() },
    { name: 'device:fontScale', value: String(FONT_SCALE) },
  ];
  if (!user) return items;

  const session = {
    token: user.token,
    userId: user.id,
    isProfileComplete: user.displayName !== '',
  };
  return [
    ...items,
    { name: 'device:secure:session', value: JSON.stringify(session) },
    { name: 'ownerId', value: user.id },
  ];
}

/** Creates a browser context with its own storage and network. The app is not started yet. */
export async function createPhone(
  browser: Browser,
  { user, ...contextOptions }: PhoneOptions = {},
): Promise<Phone> {
  const previewUrl = getPreviewUrl();
  const context = await browser.newContext({
    baseURL: previewUrl,
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: buildLocalStorage(user) }],
    },
    ...contextOptions,
  });
  const page = await context.newPage();
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  // A running Metro server would otherwise reload the app when a file changes during the test.
  await page.routeWebSocket(
    (url) => url.host === new URL(previewUrl).host,
    () => {},
  );

  async function openApp(path = '/') {
    await page.goto(path);
  }

  const failedUrls = new Set<string>();
  return {
    ...(await createNetworkControls(page, cdpSession, failedUrls)),
    page,
    pageErrors: collectPageErrors(page, failedUrls),
    openApp,
    restartApp: () => openApp(),
    async waitForStoredText(text) {
      await page.waitForFunction(
        (expectedText) => Object.values(localStorage).some((value) => value.includes(expectedText)),
        text,
      );
    },
    capture: (name) => captureScreenshots(page, name),
  };
}
