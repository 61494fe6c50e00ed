import { collectFieldErrors } from '../fieldErrors.js';

function getAnswerError(points, allowedPoints) {
  if (points === undefined || points === null) return 'required';
  return allowedPoints.includes(points) ? null : 'out_of_range';
}

/** Returns `{ 'answers.<itemId>': errorCode }` for each of `items` without a valid answer. */
export function validateAnswers(items, answers) {
  const entries = items.map(({ id, allowedPoints }) => [
    `answers.${id}`,
    getAnswerError(answers?.[id], allowedPoints),
  ]);
  return collectFieldErrors(Object.fromEntries(entries));
}

export function pickAnswers(items, answers) {
  return Object.fromEntries(items.map(({ id }) => [id, answers[id]]));
}

export function sumPoints(items, answers) {
  return items.reduce((total, { id }) => total + answers[id], 0);
}
