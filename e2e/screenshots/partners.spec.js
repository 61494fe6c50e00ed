import { test } from '@playwright/test';
import { buildProfileFields } from '../../server/dev/fixtures/matches.js';
import { createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  openApp,
  tapButton,
  tapRadio,
  tapTab,
} from '../support/app.js';
import {
  captureAllStates,
  captureQueryStates,
  captureScreen,
  mockEmptyList,
} from '../support/capture.js';
import { createClaimant, createPartner, reviewClaim } from '../support/consoles.js';

test('claiming a center', async ({ page }) => {
  await openApp(page, await createUser('center'));
  await getButton(page, 'Find my center').waitFor();
  await captureAllStates(page, 'claims/invitation');

  await tapButton(page, 'Find my center');
  await captureScreen(page, 'claims/search-empty');

  await tapButton(page, 'Area');
  await tapRadio(page, '전북특별자치도');
  await tapRadio(page, '전주시 완산구');
  await getInput(page, 'Search by name').fill('없는 이름');
  await getText(page, 'No center by that name').waitFor();
  await captureScreen(page, 'claims/search-no-results');
  await getInput(page, 'Search by name').fill('햇살');
  await getButton(page, /^햇살/).first().waitFor();
  await captureAllStates(page, 'claims/search');

  await getButton(page, /^햇살/).first().click();
  await captureAllStates(page, 'claims/form');

  await tapButton(page, 'Back');
  await tapButton(page, 'Register a new center');
  await captureScreen(page, 'claims/registration');
});

const CLAIM_STATES = [
  { label: 'Pending', createAccount: createClaimant },
  { label: 'Rejected', createAccount: createClaimant, review: ['reject', 'unverified'] },
  { label: 'Revoked', createAccount: createPartner, review: ['revoke', 'centerRequest'] },
];

for (const { label, createAccount, review } of CLAIM_STATES) {
  test(`${label} claim`, async ({ page }) => {
    const user = await createAccount();
    if (review) await reviewClaim(user, ...review);
    await openApp(page, user);
    await getText(page, label).waitFor();
    await captureScreen(page, `claims/${label.toLowerCase()}`);
  });
}

test('a rejected registration, to send again', async ({ page }) => {
  const user = await createClaimant();
  await reviewClaim(user, 'reject', 'unverified');
  await openApp(page, user);
  await tapButton(page, 'Apply again');
  await captureAllStates(page, 'claims/registration-prefilled', ['claimAddress']);
});

test('center profile', async ({ page }) => {
  const partner = await createPartner();
  await partner.sendRequest('PUT', '/partner/profile', buildProfileFields());
  await openApp(page, partner);
  await tapTab(page, 'Profile');
  await getButton(page, 'Edit profile').waitFor();
  await captureAllStates(page, 'partners/profile');

  await tapButton(page, 'Edit profile');
  await captureAllStates(page, 'partners/profile-editor');

  await tapButton(page, 'Back');
  await tapButton(page, /^Map pin/);
  await page.getByLabel('Map for placing the pin').click({ position: { x: 200, y: 140 } });
  await captureScreen(page, 'partners/pin');

  await tapButton(page, 'Use my current location');
  await captureScreen(page, 'partners/pin-denied', getButton(page, 'Open phone settings'));
  await captureQueryStates(page, 'partners/pin');
});

test("the operator's partners", async ({ page }) => {
  await openApp(page, await createUser('operator'));
  await tapTab(page, 'Partners');
  await getButton(page, 'Reject').first().waitFor();
  await captureScreen(page, 'partners/operator-pending');

  await getButton(page, 'Reject').first().click();
  await captureScreen(page, 'partners/operator-reject');

  await tapButton(page, 'Go back');
  await tapRadio(page, 'Approved');
  await captureScreen(page, 'partners/operator-approved');

  await getInput(page, 'Search by name').fill('없는 이름');
  await getButton(page, 'Clear search').waitFor();
  await captureScreen(page, 'partners/operator-empty');
  await captureQueryStates(page, 'partners/operator');
});

test('an operator without pending claims', async ({ page }) => {
  await mockEmptyList(page, '/center-claims');
  await openApp(page, await createUser('operator'));
  await tapTab(page, 'Partners');
  await captureScreen(page, 'partners/operator-pending-empty');
});
