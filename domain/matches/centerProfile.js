import { collectFieldErrors } from '../fieldErrors.js';
import { getPhoneError, parsePhone } from '../phone.js';
import { getTextError } from '../text.js';
import { parseWholeNumber } from './inputRules.js';

export const CENTER_PROFILE_LIMITS = {
  introductionLength: 600,
  highlightCount: 4,
  highlightLength: 30,
  hoursLength: 300,
  openSlots: 999,
};

function getOptionalTextError(text, maxLength) {
  return getTextError(text, { maxLength, isRequired: false });
}

/** An empty value is valid, and means that the number is unknown. */
function getOpenSlotsError(value) {
  if (String(value ?? '').trim() === '') return null;
  const openSlots = parseWholeNumber(value);
  if (openSlots === null) return 'whole_number_required';
  return openSlots > CENTER_PROFILE_LIMITS.openSlots ? 'out_of_range' : null;
}

export function validateCenterProfile(profile) {
  const limits = CENTER_PROFILE_LIMITS;
  const highlightErrors = profile.highlights.map((highlight, index) => [
    `highlights.${index}`,
    getOptionalTextError(highlight, limits.highlightLength),
  ]);
  return collectFieldErrors({
    introduction: getOptionalTextError(profile.introduction, limits.introductionLength),
    ...Object.fromEntries(highlightErrors),
    openSlots: getOpenSlotsError(profile.openSlots),
    hours: getOptionalTextError(profile.hours, limits.hoursLength),
    phone: getPhoneError(profile.phone),
  });
}

/** Converts a valid, trimmed profile from its typed form to its stored form. */
export function normalizeCenterProfile(profile) {
  return {
    introduction: profile.introduction || null,
    highlights: [...new Set(profile.highlights.filter(Boolean))],
    openSlots: parseWholeNumber(profile.openSlots),
    hours: profile.hours || null,
    phone: parsePhone(profile.phone),
  };
}
