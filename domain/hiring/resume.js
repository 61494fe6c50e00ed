import { MAX_NAME_LENGTH } from '../cards/familyCard.js';
import { collectFieldErrors } from '../fieldErrors.js';
import { getMultipleSelectionError, sortSelection } from '../matches/inputRules.js';
import { getTextError, normalizeText } from '../text.js';
import { JOB_SERVICE_TYPES } from './constants.js';

export const MAX_RESUME_AREA_COUNT = 5;
export const MAX_EXPERIENCE_YEARS = 40;

// The issuing provinces number their licences differently, so only the characters are checked.
const LICENCE_NO_PATTERN = /^[가-힣\d-]{5,30}$/;
const MIN_LICENCE_DIGIT_COUNT = 5;

/** Parses `제 2015-0012345 호` as `2015-0012345`. Returns null if invalid. */
export function parseLicenceNo(text) {
  const licenceNo = text
    .normalize('NFKC')
    .replace(/^\s*제?\s*|\s*호?\s*$/g, '')
    .replace(/[\s\u2010-\u2015\u2212.-]+/g, '-');
  const digitCount = licenceNo.replace(/\D/g, '').length;
  const isValid = LICENCE_NO_PATTERN.test(licenceNo) && digitCount >= MIN_LICENCE_DIGIT_COUNT;
  return isValid ? licenceNo : null;
}

/** Masks every digit but a leading year: `2015-*******`. */
export function maskLicenceNo(licenceNo) {
  const year = /^20\d\d/.exec(licenceNo)?.[0] ?? '';
  return year + licenceNo.slice(year.length).replace(/\d/g, '*');
}

function getLicenceNoError(text) {
  if (!text.trim()) return 'required';
  return parseLicenceNo(text) ? null : 'invalid_licence_no';
}

function getAreasError(areas) {
  if (areas.length === 0) return 'selection_required';
  return areas.length > MAX_RESUME_AREA_COUNT ? 'too_many_areas' : null;
}

/** `resume.areas` are region codes. */
export function validateResume(resume) {
  return collectFieldErrors({
    name: getTextError(resume.name, { maxLength: MAX_NAME_LENGTH }),
    licenceNo: getLicenceNoError(resume.licenceNo),
    areas: getAreasError(resume.areas),
    serviceTypes: getMultipleSelectionError(resume.serviceTypes, JOB_SERVICE_TYPES),
  });
}

/** Converts a valid résumé from its typed form to its stored form. */
export function normalizeResume(resume) {
  return {
    ...resume,
    name: normalizeText(resume.name),
    licenceNo: parseLicenceNo(resume.licenceNo),
    areas: [...new Set(resume.areas)],
    serviceTypes: sortSelection(resume.serviceTypes, JOB_SERVICE_TYPES),
  };
}
