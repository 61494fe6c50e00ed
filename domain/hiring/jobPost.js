import { collectFieldErrors, getSelectionError } from '../fieldErrors.js';
import {
  getMultipleSelectionError,
  parseWholeNumber,
  sortSelection,
  WEEKDAYS,
} from '../matches/inputRules.js';
import { getTextError } from '../text.js';
import { JOB_SERVICE_TYPES } from './constants.js';
import { getPayError, parsePay } from './pay.js';
import { calculateScheduledHours, getShiftTimeError, parseShiftTime } from './shift.js';

export const MAX_JOB_TITLE_LENGTH = 50;
export const MAX_JOB_DESCRIPTION_LENGTH = 600;

/** Breaks and rotations make the hours fewer than the schedule's, but nothing makes them more. */
function getHoursPerWeekError(post) {
  if (String(post.hoursPerWeek).trim() === '') return 'required';
  const hoursPerWeek = parseWholeNumber(post.hoursPerWeek);
  if (hoursPerWeek === null) return 'whole_number_required';
  if (hoursPerWeek === 0) return 'out_of_range';
  const scheduledHours = calculateScheduledHours(post);
  return scheduledHours && hoursPerWeek > scheduledHours ? 'hours_exceed_schedule' : null;
}

/** `post.area` is a region code. */
export function validateJobPost(post) {
  return collectFieldErrors({
    title: getTextError(post.title, { maxLength: MAX_JOB_TITLE_LENGTH }),
    serviceType: getSelectionError(post.serviceType, JOB_SERVICE_TYPES),
    area: post.area ? null : 'selection_required',
    pay: getPayError(post.pay, post.payUnit),
    weekdays: getMultipleSelectionError(post.weekdays, WEEKDAYS),
    startTime: getShiftTimeError(post.startTime),
    endTime: getShiftTimeError(post.endTime),
    hoursPerWeek: getHoursPerWeekError(post),
    description: getTextError(post.description, {
      maxLength: MAX_JOB_DESCRIPTION_LENGTH,
      isRequired: false,
    }),
  });
}

/** Converts a valid post from its typed form to its stored form. */
export function normalizeJobPost(post) {
  return {
    ...post,
    pay: parsePay(post.pay),
    weekdays: sortSelection(post.weekdays, WEEKDAYS),
    startTime: parseShiftTime(post.startTime),
    endTime: parseShiftTime(post.endTime),
    hoursPerWeek: parseWholeNumber(post.hoursPerWeek),
  };
}
