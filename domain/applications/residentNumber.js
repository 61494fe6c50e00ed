import { parseDate } from '../dates.js';
import { removeSeparators } from '../text.js';

// YYMMDD-GNNNNNC. G encodes the century, the sex and foreign residence; C is the check digit.
const RESIDENT_NUMBER_PATTERN = /^\d{6}[1-8]\d{6}$/;
const CHECKSUM_WEIGHTS = [2, 3, 4, 5, 6, 7, 8, 9, 2, 3, 4, 5];
const TWENTIETH_CENTURY_CODES = [1, 2, 5, 6];
const FIRST_FOREIGN_CODE = 5;

function hasValidChecksum(digits) {
  const sum = CHECKSUM_WEIGHTS.reduce((total, weight, index) => total + weight * digits[index], 0);
  return (11 - (sum % 11)) % 10 === Number(digits[12]);
}

/**
 * Returns `{ digits, birthDate, sex, isForeignResident }`, or null unless `text` has the 13-digit
 * format. `birthDate` is null if the first six digits are not a date.
 */
export function parseResidentNumber(text) {
  const digits = removeSeparators(text ?? '');
  if (!RESIDENT_NUMBER_PATTERN.test(digits)) return null;

  const code = Number(digits[6]);
  const century = TWENTIETH_CENTURY_CODES.includes(code) ? '19' : '20';
  return {
    digits,
    birthDate: parseDate(century + digits.slice(0, 6)),
    sex: code % 2 === 1 ? 'male' : 'female',
    isForeignResident: code >= FIRST_FOREIGN_CODE,
  };
}

function findErrorCode(parsedNumber) {
  if (!parsedNumber) return 'invalid_format';
  if (!parsedNumber.birthDate) return 'invalid_date';
  if (parsedNumber.isForeignResident) return null;
  return hasValidChecksum(parsedNumber.digits) ? null : 'invalid_checksum';
}

/** `errorCode` is `invalid_format`, `invalid_date`, `invalid_checksum` or null. */
export function validateResidentNumber(text) {
  const errorCode = findErrorCode(parseResidentNumber(text));
  return { isValid: errorCode === null, errorCode };
}

/** Returns `400315-2999916` for a number typed with any separators. */
export function formatResidentNumber(text) {
  return removeSeparators(text).replace(/^(\d{6})(\d)/, '$1-$2');
}

/** Returns `400315-2******`. */
export function maskResidentNumber(text) {
  return formatResidentNumber(text).replace(/\d{6}$/, '******');
}

/** Returns which of `birthDate` and `sex` differ between the resident number `text` and `card`. */
export function listCardMismatches(text, card) {
  const parsedNumber = parseResidentNumber(text);
  if (!parsedNumber?.birthDate) return [];
  return ['birthDate', 'sex'].filter((fieldName) => parsedNumber[fieldName] !== card[fieldName]);
}
