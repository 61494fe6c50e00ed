import { collectFieldErrors } from '../fieldErrors.js';
import feeTables from './feeTables.json' with { type: 'json' };

/** Each table is `{ year, status, fees }`. A null amount in `fees` is not yet known. */
export const BUNDLED_FEE_TABLES = feeTables;
export const FEE_STATUSES = ['announced', 'promulgated'];
export const MIN_FEE_YEAR = 2008;
export const MAX_FEE_YEAR = 2100;
export const MIN_FEE = 1000;
export const MAX_FEE = 20_000_000;

const TYPED_FEE_PATTERN = /^₩?\s*(\d+|\d{1,3}(?:[, ]\d{3})+)\s*원?$/;

/** Returns `fees`, or a section of it, with `convertAmount(amount)` in place of each amount. */
export function mapFees(fees, convertAmount) {
  if (fees === null || typeof fees !== 'object') return convertAmount(fees);
  return Object.fromEntries(
    Object.entries(fees).map(([key, entry]) => [key, mapFees(entry, convertAmount)]),
  );
}

/** Returns the amounts of `fees` by dotted path, such as `dayNightCare.hours3To6.1`. */
export function flattenFees(fees, path = []) {
  if (fees === null || typeof fees !== 'object') return { [path.join('.')]: fees };
  const sections = Object.entries(fees).map(([key, entry]) => flattenFees(entry, [...path, key]));
  return Object.assign({}, ...sections);
}

/** The `fees` of a new year. */
export const UNKNOWN_FEES = mapFees(feeTables[0].fees, () => null);

/** Parses `59190`, `59,190원` or `₩59,190`. Returns null for blank text, and NaN if invalid. */
export function parseFee(text) {
  const foldedText = text.normalize('NFKC').trim();
  if (foldedText === '') return null;
  return Number(TYPED_FEE_PATTERN.exec(foldedText)?.[1].replace(/\D/g, ''));
}

function getFeeError(text) {
  const fee = parseFee(text);
  return fee === null || (fee >= MIN_FEE && fee <= MAX_FEE) ? null : 'invalid_fee';
}

/** `typedFees` holds sections of `fees`, with text in place of each amount. */
export function validateTypedFees(typedFees) {
  return collectFieldErrors(flattenFees(mapFees(typedFees, getFeeError)));
}
