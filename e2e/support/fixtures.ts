import { test as baseTest, expect } from '@playwright/test';

import { createPhone, type Phone, type PhoneOptions } from './phone';

interface Fixtures {
  /** Creates a phone without starting the app, so that a test can intercept its first requests. */
  createPhone(options?: PhoneOptions): Promise<Phone>;
  /** Creates a phone and starts the app at `path`. */
  openPhone(options?: PhoneOptions & { path?: string }): Promise<Phone>;
}

/** A test fails if any of its phones has a page error. */
export const test = baseTest.extend<Fixtures>({
  async createPhone({ browser }, provideFixture) {
    const phones: Phone[] = [];
    await provideFixture(async (options) => {
      const phone = await createPhone(browser, options);
      phones.push(phone);
      return phone;
    });

    const pageErrors = new Set(phones.flatMap((phone) => phone.pageErrors));
    expect.soft([...pageErrors], 'page errors').toEqual([]);
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },

  async openPhone({ createPhone }, provideFixture) {
    await provideFixture(async ({ path, ...options } = {}) => {
      const phone = await createPhone(options);
      await phone.openApp(path);
      return phone;
    });
  },
});
