import { getAddressError, MAX_NAME_LENGTH } from '../cards/familyCard.js';
import { SERVICE_TYPES } from '../constants.js';
import { collectFieldErrors } from '../fieldErrors.js';
import { getPhoneError } from '../phone.js';
import { getTextError, removeSeparators } from '../text.js';
import { getMultipleSelectionError } from './inputRules.js';

export const CLAIM_STATUSES = ['pending', 'approved', 'rejected', 'revoked'];
export const CLAIM_REASONS_BY_ACTION = {
  reject: ['unverified', 'detailsMismatch', 'alreadyClaimed'],
  revoke: ['centerRequest', 'centerClosed', 'policyViolation'],
};
export const MAX_REGISTERED_NAME_LENGTH = 60;

/** Returns the 11 digits of a typed 장기요양기관기호, or null. */
export function parseTypedInstitutionCode(text) {
  const digits = removeSeparators(text ?? '');
  return /^\d{11}$/.test(digits) ? digits : null;
}

function getRegistrationErrors(claim) {
  return {
    name: getTextError(claim.name, { maxLength: MAX_REGISTERED_NAME_LENGTH }),
    institutionCode: parseTypedInstitutionCode(claim.institutionCode)
      ? null
      : 'invalid_institution_code',
    address: getAddressError(claim),
    types: getMultipleSelectionError(claim.types ?? [], SERVICE_TYPES),
  };
}

/** A `claim` without `centerId` registers a center that is not listed. */
export function validateCenterClaim(claim) {
  return collectFieldErrors({
    ...(!claim.centerId && getRegistrationErrors(claim)),
    contactName: getTextError(claim.contactName, { maxLength: MAX_NAME_LENGTH }),
    centerPhone: getPhoneError(claim.centerPhone),
  });
}
