import { collectFieldErrors } from '../fieldErrors.js';
import { parseMobilePhone, parsePhone } from '../phone.js';
import { getTextError } from '../text.js';

export const MAX_BRANCH_NAME_LENGTH = 30;

function getFaxNumberError(text) {
  if (!text.trim()) return 'required';
  return parsePhone(text) && !parseMobilePhone(text) ? null : 'invalid_fax_number';
}

export function validateBranchRoute({ branchName, faxNumber }) {
  return collectFieldErrors({
    branchName: getTextError(branchName, { maxLength: MAX_BRANCH_NAME_LENGTH }),
    faxNumber: getFaxNumberError(faxNumber),
  });
}
