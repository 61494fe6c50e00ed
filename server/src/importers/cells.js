import { removeSeparators } from '@naranhi/domain';
import { ImportRowError } from './errors.js';

/** Accepts `11156000018` and `1-11560-00018`. */
export function parseInstitutionCodeCell(text) {
  const code = removeSeparators(text);
  if (!/^\d{11}$/.test(code))
    throw new ImportRowError(`institution code "${text}" is not 11 digits`);
  return code;
}

/** A blank cell counts as 0. */
export function parseCountCell(text, label) {
  const digits = text.normalize('NFKC').replace(/,(?=\d{3}$)/, '');
  if (!/^\d{0,4}$/.test(digits)) {
    throw new ImportRowError(`${label} "${text}" is not an integer from 0 to 9999`);
  }
  return Number(digits);
}

export function parseTextCell(text, label, { maxLength, isRequired = true }) {
  if (isRequired && !text) throw new ImportRowError(`${label} is blank`);
  if (text.length > maxLength) {
    throw new ImportRowError(`${label} is longer than ${maxLength} characters`);
  }
  return text || null;
}

/** Returns `assertUnique(key)`, which rejects the row if an earlier row had the same `key`. */
export function createUniquenessCheck() {
  const seenKeys = new Set();
  return function assertUnique(key) {
    if (seenKeys.has(key)) throw new ImportRowError(`${key} repeats an earlier row`);
    seenKeys.add(key);
  };
}
