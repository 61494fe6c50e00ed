import { sumPoints, validateAnswers } from './answers.js';

/** Increment when an item or a band changes. */
export const QUICK_TEST_VERSION = '1';

/** An answer of 1 is yes, which always means that help is needed. */
export const QUICK_TEST_ITEMS = [
  'dressing',
  'washing',
  'bathing',
  'eating',
  'gettingUp',
  'movingIndoors',
  'toileting',
  'goingOut',
  'takingMedicine',
  'housework',
].map((id) => ({ id, allowedPoints: [0, 1] }));

export const QUICK_TEST_BANDS = [
  { id: 'unlikely', minTotal: 0, maxTotal: 3 },
  { id: 'grades4To5', minTotal: 4, maxTotal: 6 },
  { id: 'grades1To3', minTotal: 7, maxTotal: 10 },
];

export function validateQuickTest({ answers }) {
  return validateAnswers(QUICK_TEST_ITEMS, answers);
}

/** `total` is the count of yes answers. */
export function scoreQuickTest({ answers }) {
  const total = sumPoints(QUICK_TEST_ITEMS, answers);
  return { total, band: QUICK_TEST_BANDS.find(({ maxTotal }) => total <= maxTotal).id };
}
