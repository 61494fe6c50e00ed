/** Trims `text` and composes it to NFC, so that decomposed Hangul equals its composed form. */
export function normalizeText(text) {
  return text.normalize('NFC').trim();
}

/** Folds full-width digits and removes whitespace, dashes, dots, slashes and parentheses. */
export function removeSeparators(text) {
  return text.normalize('NFKC').replace(/[\s\u200b-\u2015\u202a-\u202e\u2212().·/-]/g, '');
}

/** Returns `required`, `too_long` or null. */
export function getTextError(text, { maxLength, isRequired = true }) {
  const { length } = normalizeText(text ?? '');
  if (length === 0) return isRequired ? 'required' : null;
  return length > maxLength ? 'too_long' : null;
}
