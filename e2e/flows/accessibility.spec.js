import { expect, test } from '@playwright/test';
import { TEST_PHONES_BY_ROLE } from '../../server/dev/testLogins.js';
import { createUser } from '../support/api.js';
import { openApp } from '../support/app.js';
import { checkAccessibility, checkLayout } from '../support/screenChecks.js';

// `npm run screenshots` applies the same checks to every screen.
for (const [role, phone] of Object.entries(TEST_PHONES_BY_ROLE)) {
  test(`each ${role} tab passes the layout and accessibility checks`, async ({ page }) => {
    await openApp(page, await createUser(role, phone));
    await page.getByRole('tablist').waitFor();

    for (const tab of await page.getByRole('tab').all()) {
      const tabName = await tab.getAttribute('aria-label');
      await tab.click();
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

      await checkLayout(page, tabName);
      await checkAccessibility(page, tabName);
    }
  });
}
