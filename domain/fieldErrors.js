/** Drops the entries of `{ fieldName: errorCode | null }` that have no error. */
export function collectFieldErrors(errorCodesByField) {
  return Object.fromEntries(Object.entries(errorCodesByField).filter(([, errorCode]) => errorCode));
}

export function hasFieldErrors(fieldErrors) {
  return Object.keys(fieldErrors).length > 0;
}

/** Returns `selection_required` unless `value` is one of `options`. */
export function getSelectionError(value, options) {
  return options.includes(value) ? null : 'selection_required';
}
