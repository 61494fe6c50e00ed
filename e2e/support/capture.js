import { expect } from '@playwright/test';
import { API_URL } from './urls.js';
import { checkAccessibility, checkLayout } from './screenChecks.js';

const API_PATTERN = `${API_URL}/**`;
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

/** Resizing moves the content, so this scrolls `anchor`, or else the first alert, into view. */
function scrollToAnchor(anchor) {
  const alert = document.querySelector('[role="alert"]:not([aria-hidden="true"] *)');
  (anchor ?? alert)?.scrollIntoView({ block: anchor ? 'center' : 'nearest' });
}

async function captureVariants(page, name, variants, anchor) {
  for (const { suffix, viewport, settings } of variants) {
    await page.setViewportSize(viewport);
    await page.evaluate(applySettings, settings);
    await page.evaluate(scrollToAnchor, anchor);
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

/**
 * Saves the screen in Korean, in English, 320 wide at the largest text, and at full height. Each
 * shows `anchorLocator`, if one is given.
 */
export async function captureScreen(page, name, anchorLocator) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  // A toast keeps the language in which it appeared.
  await expect(page.getByTestId('toast')).toHaveCount(0);
  await captureVariants(page, name, CONTENT_VARIANTS, await anchorLocator?.elementHandle());
  await captureFullHeight(page, name);
  await checkAccessibility(page, name);
}

/** An approved claim stays cached, so that a partner's tab shows the states of its own query. */
function resetQueries(queryKey) {
  const predicate = ({ state }) => state.data?.claim?.status !== 'approved';
  globalThis.preview.queryClient.resetQueries({ queryKey, predicate });
}

/** Drops the data under `queryKey`, or all data, and saves the screen once `locator` appears. */
export async function captureWithoutData(page, name, { queryKey, locator }) {
  await page.evaluate(resetQueries, queryKey);
  await expect(locator.first()).toBeAttached();
  await captureVariants(page, name, STATE_VARIANTS);
}

/** Leaves every further API request unanswered. */
export const holdRequests = (page) => page.route(API_PATTERN, () => {});

export function failRequests(page) {
  const response = { status: 500, json: { code: 'internal_error' } };
  return page.route(API_PATTERN, (route) => route.fulfill(response));
}

/** Answers the list requests whose path ends with `pathSuffix` with no items. */
export function mockEmptyList(page, pathSuffix) {
  return page.route(
    ({ pathname }) => pathname.endsWith(pathSuffix),
    (route) => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

/**
 * Saves the loading, error and offline states of a screen that reads data, or of the section or
 * sheet that reads `queryKey`. Call it last.
 */
export async function captureQueryStates(page, name, queryKey) {
  const captureState = (state, role, label) =>
    captureWithoutData(page, `${name}-${state}`, {
      queryKey,
      locator: page.getByRole(role, { name: label }),
    });

  await holdRequests(page);
  await captureState('loading', 'progressbar', 'Loading');
  await failRequests(page);
  await captureState('error', 'heading', "We couldn't load this");
  await page.context().setOffline(true);
  // A mocked response would still arrive offline.
  await page.route(API_PATTERN, (route) => route.abort());
  await captureState('offline', 'heading', 'No connection');
}

/** Saves the screen's content and its query states, then reloads its data for the next step. */
export async function captureAllStates(page, name, queryKey) {
  await captureScreen(page, name);
  await captureQueryStates(page, name, queryKey);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await page.evaluate(
    (key) => globalThis.preview.queryClient.resetQueries({ queryKey: key }),
    queryKey,
  );
}
