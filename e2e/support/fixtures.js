import { test as baseTest, expect } from '@playwright/test';
import { createDriver } from './createDriver';

export { expect };

/** Adds the `app` driver to each test, and fails a test whose page throws an uncaught error. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(createDriver(page));
    expect(pageErrors).toEqual([]);
  },
});
