import { formatPhone } from '@naranhi/domain';
import { expect } from '@playwright/test';
import { buildRegistrationFields } from '../../server/dev/fixtures/matches.js';
import { createCard, createUser } from '../support/api.js';
import {
  getButton,
  getInput,
  getText,
  navigateTo,
  openApp,
  tapButton,
  tapCheckbox,
  tapRadio,
  tapTab,
} from '../support/app.js';
import { createPartner, createRequestedMatch, openNotification } from '../support/consoles.js';
import { test } from '../support/twoDevices.js';

test('acceptance 10: accepting a match notifies the family and shows the center the address', async ({
  page,
  otherPage: centerPage,
}) => {
  const partner = await createPartner();
  const family = await createUser();
  const card = await createCard(family);
  await openApp(page, family);
  await navigateTo(page, 'MatchRequest', { centerId: partner.centerId });
  await tapRadio(page, 'Home care');
  await tapCheckbox(page, partner.claim.center.name);
  await tapButton(page, 'Send request');
  await expect(getText(page, 'Waiting for a reply')).toBeVisible();

  await openApp(centerPage, partner);
  await tapButton(centerPage, /^김순자/);
  await expect(getText(centerPage, 'appear after you accept')).toBeVisible();
  await expect(getText(centerPage, card.address)).toHaveCount(0);
  await tapButton(centerPage, 'Accept');
  await tapButton(centerPage, 'Accept request');

  await expect(getText(centerPage, card.address)).toBeVisible();
  await expect(getText(centerPage, formatPhone(family.account.phone))).toBeVisible();
  await tapButton(page, 'Back');
  await openNotification(page, 'A center accepted your request');
  await expect(getText(page, 'The center accepted')).toBeVisible();
  await navigateTo(page, 'CardDetail', { cardId: card.id });
  await expect(getButton(page, /다솜 재가복지센터.*Accepted/)).toBeVisible();
});

test('a center that accepts after the family cancelled is told, and loses the request', async ({
  page,
  otherPage: centerPage,
}) => {
  const partner = await createPartner();
  const { family, match } = await createRequestedMatch(partner);
  await openApp(centerPage, partner);
  await tapButton(centerPage, 'Accept');
  await openApp(page, family);
  await navigateTo(page, 'MatchDetail', { matchId: match.id });

  await tapButton(page, 'Cancel this request');
  await tapButton(page, 'Cancel request');
  await expect(getText(page, 'You cancelled this request')).toBeVisible();
  await tapButton(centerPage, 'Accept request');

  await expect(getText(centerPage, 'This request has just been cancelled.')).toBeVisible();
  await expect(getText(centerPage, 'No new requests')).toBeVisible();
});

test('a center registers, and its console opens once the operator approves', async ({
  page,
  otherPage: operatorPage,
}) => {
  const { institutionCode, address } = buildRegistrationFields();
  const centerName = `새봄 센터 ${institutionCode}`;
  await openApp(page, await createUser('center'));
  await tapButton(page, 'Find my center');
  await tapButton(page, 'Register a new center');
  await getInput(page, 'Institution code').fill(institutionCode);
  await getInput(page, 'Center name').fill(centerName);
  await tapButton(page, /^Center address/);
  await getInput(page, 'Address or neighborhood').fill(address);
  await tapButton(page, /^전북특별자치도/);
  await tapCheckbox(page, 'Home care');
  await getInput(page, 'Your name').fill('오은주');
  await getInput(page, 'Center phone').fill('063-000-1234');
  await tapButton(page, 'Apply to be a partner');
  await expect(getText(page, "We're reviewing your application")).toBeVisible();

  await openApp(operatorPage, await createUser('operator'));
  await tapTab(operatorPage, 'Partners');
  await getInput(operatorPage, 'Search by name').fill(centerName);
  await expect(getButton(operatorPage, 'Approve')).toHaveCount(1);
  await tapButton(operatorPage, 'Approve');
  await tapButton(operatorPage, 'Approve partner');
  await expect(getText(operatorPage, 'Partner approved.')).toBeVisible();

  await openNotification(page, "You're now a partner");
  await expect(getButton(page, 'Edit profile')).toBeVisible();
});

test("a partner's introduction, open slots and pin reach families", async ({ page }) => {
  const partner = await createPartner();
  await openApp(page, partner);
  await tapTab(page, 'Profile');

  await tapButton(page, 'Edit profile');
  await getInput(page, 'Open slots').fill('2');
  await getInput(page, 'Introduction').fill('정성껏 모셔요.');
  await tapButton(page, 'Save');
  await tapButton(page, /^Map pin/);
  await page.getByLabel('Map for placing the pin').click({ position: { x: 60, y: 60 } });
  await tapButton(page, 'Save this location');

  await expect(getButton(page, /^Map pin.*Exact/)).toBeVisible();
  const family = await createUser();
  expect(await family.sendRequest('GET', `/centers/${partner.centerId}`)).toMatchObject({
    introduction: '정성껏 모셔요.',
    openSlots: 2,
    isLocationExact: true,
  });
});
