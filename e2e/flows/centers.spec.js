import { expect, test } from '@playwright/test';
import { createCard, createUser } from '../support/api.js';
import { getButton, getInput, getText, tapButton, tapCheckbox } from '../support/app.js';
import { getCenterItems, openCenterSearch, selectFilter } from '../support/centers.js';

async function openSearchWithCard(page) {
  const user = await createUser();
  // Other flows register partners near the default card, so this one is in another city.
  await createCard(user, { address: '서울특별시 강남구 역삼동 1', regionCode: '11680' });
  await openCenterSearch(page, user);
  await getCenterItems(page).first().waitFor();
}

/** Returns the texts in the order on screen, because the list recycles its rows. */
function readItemTexts(page) {
  return getCenterItems(page).evaluateAll((items) =>
    items
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((item) => item.innerText),
  );
}

test('acceptance 8: a 3 km, partner-only search lists only partners, nearest first', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await openSearchWithCard(page);

  await selectFilter(page, 'Distance', 'Within 3 km');
  await expect(getCenterItems(page).filter({ hasNotText: 'Partner' }).first()).toBeAttached();
  await tapCheckbox(page, 'Partner only');

  await expect(async () => {
    const texts = await readItemTexts(page);
    const distancesKm = texts
      .map((text) => Number(/([\d.]+) km/.exec(text)?.[1] ?? NaN))
      .filter(Number.isFinite);
    expect(new Set(distancesKm).size).toBeGreaterThan(1);
    expect(distancesKm).toEqual([...distancesKm].sort((first, second) => first - second));
    expect(Math.max(...distancesKm)).toBeLessThanOrEqual(3);
    expect(texts.filter((text) => !text.includes('Partner'))).toEqual([]);
  }).toPass({ timeout: 20_000 });
});

test('a family opens a partner, calls it and starts a match request', async ({ page }) => {
  await openSearchWithCard(page);
  await tapCheckbox(page, 'Partner only');

  await getCenterItems(page).filter({ hasText: '푸른솔 주야간보호센터' }).first().click();
  await expect(getText(page, '집 앞까지 차량 운행')).toBeVisible();
  await tapButton(page, 'Call');
  await tapButton(page, 'Request match');

  await expect(page.getByRole('heading', { name: 'Request match' })).toBeVisible();
  expect(await page.evaluate(() => globalThis.preview.adapters.linking.openedUrls)).toEqual([
    'tel:07000000005',
  ]);
});

test('"near me" centers the search on the device', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 33.5, longitude: 126.53 });
  await openSearchWithCard(page);

  await tapButton(page, 'Search near me');

  await expect(getButton(page, 'Near me')).toBeVisible();
  await expect(getCenterItems(page).first()).toContainText('제주시');
});

test("a denied location falls back to the card's address", async ({ page }) => {
  await openSearchWithCard(page);

  await selectFilter(page, "김순자's home", 'Near me');

  await expect(getText(page, "Showing centers near 김순자's home instead.")).toBeVisible();
  await expect(getCenterItems(page).first()).toContainText('강남구');
});

test('a search without results leads back to all centers', async ({ page }) => {
  await openSearchWithCard(page);
  await getInput(page, 'Search by name').fill('없는 이름');

  await tapButton(page, 'Show all centers');

  await expect(getCenterItems(page).first()).toBeVisible();
  await expect(getInput(page, 'Search by name')).toHaveValue('');
});
