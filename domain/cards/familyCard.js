import { GRADES } from '../constants.js';
import { getDateError, parseDate } from '../dates.js';
import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';
import { getTextError, normalizeText } from '../text.js';

export const SEXES = ['female', 'male'];
export const RELATIONS = [
  'mother',
  'father',
  'spouse',
  'self',
  'motherInLaw',
  'fatherInLaw',
  'grandmother',
  'grandfather',
  'sibling',
  'other',
];
export const MAX_CARD_COUNT = 50;
export const MAX_NAME_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 150;

const EARLIEST_BIRTH_DATE = '1900-01-01';

function getBirthDateError(text, today) {
  const formatError = getDateError(text);
  if (formatError) return formatError;

  const birthDate = parseDate(text);
  if (birthDate > today) return 'date_in_future';
  return birthDate < EARLIEST_BIRTH_DATE ? 'invalid_date' : null;
}

/** Returns the error of an address that must have been selected from the address lookup. */
export function getAddressError({ address, regionCode }) {
  const textError = getTextError(address, { maxLength: MAX_ADDRESS_LENGTH });
  if (textError) return textError;
  return regionCode ? null : 'address_not_selected';
}

/** Returns `{ fieldName: errorCode }`, which is empty for a valid card. */
export function validateFamilyCard(card, today) {
  const hasGrade = card.grade !== 'none';
  return collectFieldErrors({
    name: getTextError(card.name, { maxLength: MAX_NAME_LENGTH }),
    birthDate: getBirthDateError(card.birthDate, today),
    sex: getSelectionError(card.sex, SEXES),
    relation: getSelectionError(card.relation, RELATIONS),
    address: getAddressError(card),
    grade: getSelectionError(card.grade, GRADES),
    gradeExpiry: hasGrade ? getDateError(card.gradeExpiry, { isRequired: false }) : null,
  });
}

/** Converts a valid card from its typed form to its stored form. */
export function normalizeFamilyCard(card) {
  return {
    ...card,
    name: normalizeText(card.name),
    birthDate: parseDate(card.birthDate),
    gradeExpiry: card.grade === 'none' ? null : parseDate(card.gradeExpiry ?? ''),
  };
}
