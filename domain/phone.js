import { removeSeparators } from './text.js';

const MOBILE_PATTERN = /^(010\d{8}|01[16-9]\d{7,8})$/;
const LANDLINE_PATTERN = /^(02|03[1-3]|04[1-4]|05[1-5]|06[1-4]|070|050\d)\d{7,8}$/;
const BUSINESS_PATTERN = /^1[568]\d{6}$/;
const TOLL_FREE_PATTERN = /^080\d{7,8}$/;

function toNationalDigits(text) {
  return removeSeparators(text).replace(/^\+?820?/, '0');
}

/** Returns the national digits of a Korean mobile number (`01023456789`), or null. */
export function parseMobilePhone(text) {
  const digits = toNationalDigits(text);
  return MOBILE_PATTERN.test(digits) ? digits : null;
}

/** Returns the national digits of a Korean mobile, landline, business or 080 number, or null. */
export function parsePhone(text) {
  const digits = toNationalDigits(text);
  const patterns = [MOBILE_PATTERN, LANDLINE_PATTERN, BUSINESS_PATTERN, TOLL_FREE_PATTERN];
  return patterns.some((pattern) => pattern.test(digits)) ? digits : null;
}

/** Hyphenates the national `digits` that `parsePhone` returned. */
export function formatPhone(digits) {
  if (BUSINESS_PATTERN.test(digits)) return digits.replace(/^(\d{4})/, '$1-');
  return digits.replace(/^(02|050\d|\d{3})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}

/** Returns `required`, `invalid_phone` or null. */
export function getPhoneError(text) {
  if (!text?.trim()) return 'required';
  return parsePhone(text) ? null : 'invalid_phone';
}
