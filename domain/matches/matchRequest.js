import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';
import { getTextError } from '../text.js';

const DAY_MS = 86_400_000;
const MATCH_LIFETIME_DAYS = 7;

export const MATCH_STATUSES = ['requested', 'accepted', 'declined', 'cancelled', 'expired'];
/** The lists of the center's console. */
export const MATCH_GROUPS = ['new', 'accepted', 'past'];
export const MAX_MATCH_NOTE_LENGTH = 300;
export const MAX_OPEN_MATCHES_PER_CARD = 10;

/** A center can read the recipient's data only while the match is open. */
export function isMatchOpen({ status }) {
  return status === 'requested' || status === 'accepted';
}

export function getMatchExpiry(createdAt) {
  return new Date(createdAt.getTime() + MATCH_LIFETIME_DAYS * DAY_MS);
}

/** `offeredServiceTypes` are the types of the center that receives `request`. */
export function validateMatchRequest(request, offeredServiceTypes) {
  return collectFieldErrors({
    serviceType: getSelectionError(request.serviceType, offeredServiceTypes),
    note: getTextError(request.note, { maxLength: MAX_MATCH_NOTE_LENGTH, isRequired: false }),
    hasDisclosureConsent: request.hasDisclosureConsent ? null : 'consent_required',
  });
}
