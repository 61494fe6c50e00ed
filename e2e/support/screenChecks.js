import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. Returns a description of each defect on the current screen. */
function listLayoutDefects() {
  const MIN_TARGET_SIZE = 47.5;
  const RAW_VALUE_PATTERN =
    /\b[a-z]\w+\.[a-z]\w+\b(?!\.kr)|\{\{|\b(undefined|null|NaN)\b|\d{4}-\d\d-\d\dT/;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

  function isInHorizontalScrollView(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScrollView(element.parentElement)
    );
  }

  const elements = document.querySelectorAll(
    'body :is(div, button, h1):not([aria-hidden="true"], [aria-hidden="true"] *)',
  );
  return [...elements].flatMap((element) => {
    const { width, height, left, right } = element.getBoundingClientRect();
    const text = element.dir === 'auto' ? element.textContent : '';
    const description = element.ariaLabel ?? element.textContent;
    if (height === 0) return [];

    if (RAW_VALUE_PATTERN.test(text.replace(/\S+\.kr/g, ''))) return `Raw value: ${text}`;
    if (CONTROL_ROLES.includes(element.role) && Math.min(width, height) < MIN_TARGET_SIZE) {
      return `Target of ${width} by ${height}: ${description}`;
    }
    const isOutsideScreen = left < 0 || right > innerWidth;
    return text && isOutsideScreen && !isInHorizontalScrollView(element)
      ? `Clipped text: ${text}`
      : [];
  });
}

/** Reports untranslated keys, raw values, targets under 48 and text that leaves the screen. */
export async function checkLayout(page, name) {
  expect.soft(await page.evaluate(listLayoutDefects), `Layout defects on ${name}`).toEqual([]);
}

export async function checkAccessibility(page, name) {
  // The disabled rules concern keyboard focus in a browser, which has no counterpart on a phone.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
  expect.soft(seriousViolations, `Accessibility violations on ${name}`).toEqual([]);
}
