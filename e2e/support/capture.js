import { expect } from '@playwright/test';
import { API_URL } from './addresses.js';
import { checkAccessibility, checkLayout } from './screenChecks.js';

const OUTPUT_DIRECTORY = 'dev/screenshots';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const MAX_CAPTURE_HEIGHT = 2000;

// English is last, because the scenarios find controls by their English labels.
const STATE_VARIANTS = [
  { suffix: 'ko', viewport: PHONE_VIEWPORT, settings: { language: 'ko', textScale: 1 } },
  { suffix: 'en', viewport: PHONE_VIEWPORT, settings: { language: 'en', textScale: 1 } },
];
const CONTENT_VARIANTS = [
  { suffix: 'large', viewport: SMALL_VIEWPORT, settings: { language: 'ko', textScale: 1.5 } },
  ...STATE_VARIANTS,
];

async function applySettings(settings) {
  globalThis.preview.settingsStore.setState(settings);
  // A list measures its rows in one frame and positions them in the next.
  for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
}

async function captureVariants(page, name, variants) {
  for (const { suffix, viewport, settings } of variants) {
    await page.setViewportSize(viewport);
    await page.evaluate(applySettings, settings);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
    await checkLayout(page, `${name}.${suffix}`);
  }
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
}

async function captureFullHeight(page, name) {
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight < 100) return;
  const height = Math.min(PHONE_VIEWPORT.height + hiddenHeight, MAX_CAPTURE_HEIGHT);
  await page.setViewportSize({ ...PHONE_VIEWPORT, height });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.full.png` });
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Saves the screen in Korean, in English, 320 wide at the largest text, and at full height. */
export async function captureScreen(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // A toast keeps the language in which it appeared.
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await captureVariants(page, name, CONTENT_VARIANTS);
  await captureFullHeight(page, name);
  await checkAccessibility(page, name);
}

/** An approved claim stays cached, so that a partner's tab shows the states of its own query. */
function resetScreenQueries() {
  const predicate = ({ state }) => state.data?.claim?.status !== 'approved';
  globalThis.preview.queryClient.resetQueries({ predicate });
}

async function captureWithoutData(page, name, expectedLocator) {
  await page.evaluate(resetScreenQueries);
  await expect(expectedLocator.first()).toBeAttached();
  await captureVariants(page, name, STATE_VARIANTS);
}

/** Saves the loading, error and offline states of a screen that reads data. Call it last. */
export async function captureQueryStates(page, name) {
  const apiPattern = `${API_URL}/**`;
  await page.route(apiPattern, () => {});
  await captureWithoutData(
    page,
    `${name}-loading`,
    page.getByRole('progressbar', { name: 'Loading' }),
  );

  await page.route(apiPattern, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await captureWithoutData(
    page,
    `${name}-error`,
    page.getByRole('heading', { name: "We couldn't load this" }),
  );

  await page.context().setOffline(true);
  await captureWithoutData(
    page,
    `${name}-offline`,
    page.getByRole('heading', { name: 'No connection' }),
  );
}

/** Saves the screen's content and its query states, then reloads its data for the next step. */
export async function captureAllStates(page, name) {
  await captureScreen(page, name);
  await captureQueryStates(page, name);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.evaluate(() => globalThis.preview.queryClient.resetQueries());
}
