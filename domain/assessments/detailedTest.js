import { collectFieldErrors, hasFieldErrors } from '../fieldErrors.js';
import { sumPoints, validateAnswers } from './answers.js';
import criteria from './gradingCriteria.json' with { type: 'json' };

const DEMENTIA_ONLY_GRADES = ['5', 'cognitive'];
const DEMENTIA_ADJUSTABLE_GRADES = ['3', '4'];

export const GRADING_CRITERIA_VERSION = criteria.version;

/** `{ grade, minTotal }` of grades 1 to 5, in that order. */
export const GRADE_THRESHOLDS = criteria.gradeThresholds;

/** The first of an item's `allowedPoints` means no difficulty. */
export const DETAILED_TEST_ITEMS = criteria.items.map((item) => ({
  ...item,
  allowedPoints: criteria.scales[item.scaleId],
}));

export const DETAILED_TEST_AREAS = criteria.areas.map((area) => ({
  ...area,
  items: DETAILED_TEST_ITEMS.filter(({ areaId }) => areaId === area.id),
}));

export function validateDetailedTest({ answers, hasDementia }) {
  return collectFieldErrors({
    ...validateAnswers(DETAILED_TEST_ITEMS, answers),
    hasDementia: typeof hasDementia === 'boolean' ? null : 'required',
  });
}

function calculateAreaScores(answers) {
  const entries = DETAILED_TEST_AREAS.map(({ id, items }) => [
    id,
    criteria.conversionTables[id][sumPoints(items, answers)],
  ]);
  return Object.fromEntries(entries);
}

function findLeafScore(node, answers, areaScores) {
  if (!node.branches) return node.score;

  const branch = node.branches.find(({ points, maxInclusive }) =>
    node.itemId
      ? points.includes(answers[node.itemId])
      : areaScores[node.areaId] <= (maxInclusive ?? Infinity),
  );
  return findLeafScore(branch.node, answers, areaScores);
}

/** Sums in integer tenths, because a floating-point sum can miss an exact threshold. */
function calculateTotal(answers, areaScores) {
  const leafScores = criteria.trees.map(({ root }) => findLeafScore(root, answers, areaScores));
  return leafScores.reduce((tenths, score) => tenths + Math.round(score * 10), 0) / 10;
}

function getGrade(total, hasCognitiveFlag) {
  const threshold = GRADE_THRESHOLDS.find(({ minTotal }) => total >= minTotal);
  if (threshold) return threshold.grade;
  return hasCognitiveFlag ? 'cognitive' : 'none';
}

/**
 * Applies the official method to `answers`, which maps each item id to its points.
 * Throws a RangeError that names each missing or out-of-range answer.
 */
export function scoreDetailedTest({ answers, hasDementia = false }) {
  const fieldErrors = validateDetailedTest({ answers, hasDementia });
  if (hasFieldErrors(fieldErrors)) {
    throw new RangeError(`Missing or out of range: ${Object.keys(fieldErrors).join(', ')}`);
  }

  const areaScores = calculateAreaScores(answers);
  const total = calculateTotal(answers, areaScores);
  const grade = getGrade(total, hasDementia || areaScores.cognitive > 0);
  return {
    total,
    grade,
    requiresDementiaDiagnosis: !hasDementia && DEMENTIA_ONLY_GRADES.includes(grade),
    areaScores,
  };
}

/** True if the committee can raise the grade by one. The notice does not define every input. */
export function canDementiaRaiseGrade({ estimate, hasDementia }) {
  return hasDementia && DEMENTIA_ADJUSTABLE_GRADES.includes(estimate);
}

/** Returns DETAILED_TEST_AREAS, each with only the items whose answer reports a difficulty. */
export function listReportedDifficulties(answers) {
  return DETAILED_TEST_AREAS.map((area) => ({
    ...area,
    items: area.items.filter(({ id, allowedPoints }) => answers[id] > allowedPoints[0]),
  }));
}
