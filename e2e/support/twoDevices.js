import { test as baseTest } from '@playwright/test';

/** Adds `otherPage`, which has its own storage, for the other side of a match or an offer. */
export const test = baseTest.extend({
  async otherPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});
