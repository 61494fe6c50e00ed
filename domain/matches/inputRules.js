// Rules that the matching and hiring forms share.

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Returns the distinct `values` in the order of `options`. */
export function sortSelection(values, options) {
  return options.filter((option) => values.includes(option));
}

/** Returns `selection_required` unless `values` holds one of `options`. */
export function getMultipleSelectionError(values, options) {
  return sortSelection(values, options).length > 0 ? null : 'selection_required';
}

/** Parses `15`, `１５`, `15시간` or `3명`. Returns null if `value` is not a whole number. */
export function parseWholeNumber(value) {
  const match = /^\s*(\d{1,6})\s*(시간|명|자리)?\s*$/.exec(String(value).normalize('NFKC'));
  return match && Number(match[1]);
}
