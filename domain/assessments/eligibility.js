import { calculateAge } from '../dates.js';
import geriatricDiseases from './geriatricDiseases.json' with { type: 'json' };

const QUALIFYING_AGE = 65;

/** The diseases with which a person under 65 may apply, as `{ id, diseases }`. */
export const GERIATRIC_DISEASE_GROUPS = geriatricDiseases.groups;

const RESULTS_BY_UNLISTED_ILLNESS = {
  tremorOnly: { status: 'askInsurer', reason: 'tremorOnly' },
  none: { status: 'likelyIneligible', reason: 'noListedDisease' },
  unknown: { status: 'askInsurer', reason: 'unknownDisease' },
};

/** The allowed answers by question id, in the order of the questions. */
export const ELIGIBILITY_OPTIONS = {
  ageGroup: ['from65', 'under65'],
  illness: [
    ...GERIATRIC_DISEASE_GROUPS.map(({ id }) => id),
    ...Object.keys(RESULTS_BY_UNLISTED_ILLNESS),
  ],
  helpDuration: ['sixMonthsOrMore', 'expectedToLast', 'temporary'],
  disabilitySupport: ['none', 'usesOrWants'],
};

export function getEligibilityAgeGroup(birthDate, today) {
  return calculateAge(birthDate, today) >= QUALIFYING_AGE ? 'from65' : 'under65';
}

/** Returns the ids of the questions that can affect the result, given the answers so far. */
export function listEligibilityQuestionIds({ ageGroup, illness }) {
  const questionIds = Object.keys(ELIGIBILITY_OPTIONS);
  if (ageGroup !== 'under65') return questionIds.filter((id) => id !== 'illness');
  return illness in RESULTS_BY_UNLISTED_ILLNESS ? ['ageGroup', 'illness'] : questionIds;
}

/** Returns `{ status, reason }`. `status` is `eligible`, `likelyIneligible` or `askInsurer`. */
export function checkEligibility({ ageGroup, illness, helpDuration, disabilitySupport }) {
  const isUnder65 = ageGroup === 'under65';
  if (isUnder65 && illness in RESULTS_BY_UNLISTED_ILLNESS) {
    return RESULTS_BY_UNLISTED_ILLNESS[illness];
  }
  if (disabilitySupport === 'usesOrWants') {
    return { status: 'askInsurer', reason: 'disabilitySupport' };
  }
  if (helpDuration === 'temporary') return { status: 'askInsurer', reason: 'temporaryNeed' };
  return { status: 'eligible', reason: isUnder65 ? 'listedDisease' : 'age' };
}
