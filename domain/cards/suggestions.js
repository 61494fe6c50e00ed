import { isApplicationOpen } from '../applications/openApplications.js';
import { getRenewalWindow } from './renewal.js';

const GRADES_BY_SEVERITY = ['none', 'cognitive', '5', '4', '3', '2', '1'];
const SUGGESTION_KINDS_BY_STATUS = {
  failed: 'resendApplication',
  draft: 'resumeDraft',
  queued: 'trackApplication',
  sending: 'trackApplication',
  sent: 'followUpApplication',
};
const DRAFT_KINDS_BY_RENEWAL_STATUS = { open: 'resumeRenewal', late: 'resumeLateRenewal' };
const KINDS_BY_PRIORITY = [
  'resendApplication',
  'resumeLateRenewal',
  'renewLate',
  'resumeRenewal',
  'renew',
  'resumeDraft',
  'trackApplication',
  'apply',
  'reapply',
  'followUpApplication',
  'addExpiry',
  'changeGrade',
  'findCenters',
  'takeQuickTest',
  'takeDetailedTest',
  'calculateCost',
];

/** A renewal draft keeps its deadline in view. After expiry, only a first application can be sent. */
function suggestForApplication({ id: applicationId, type, status }, { renewalWindow, isExpired }) {
  const isDraft = status === 'draft';
  if (isDraft && isExpired && type !== 'first') return null;

  const renewalKind = DRAFT_KINDS_BY_RENEWAL_STATUS[renewalWindow?.status];
  if (isDraft && type === 'renewal' && renewalKind) {
    return { kind: renewalKind, applicationId, ...renewalWindow };
  }
  return { kind: SUGGESTION_KINDS_BY_STATUS[status], applicationId };
}

function suggestWithoutGrade({ isExpired, hasOpenApplication, testResults, detailedResult }) {
  return [
    !hasOpenApplication('first') && {
      kind: isExpired ? 'reapply' : 'apply',
      detailedResult,
    },
    testResults.length === 0 && { kind: 'takeQuickTest' },
    testResults.length > 0 && !detailedResult && { kind: 'takeDetailedTest' },
  ];
}

function suggestWithGrade({ card, renewalWindow, hasOpenApplication, matches, detailedResult }) {
  const renewalKind = { open: 'renew', late: 'renewLate' }[renewalWindow?.status];
  const isEstimateMoreSevere =
    GRADES_BY_SEVERITY.indexOf(detailedResult?.estimate) > GRADES_BY_SEVERITY.indexOf(card.grade);
  return [
    renewalKind && !hasOpenApplication('renewal') && { kind: renewalKind, ...renewalWindow },
    !renewalWindow && { kind: 'addExpiry' },
    isEstimateMoreSevere &&
      !hasOpenApplication('change') && { kind: 'changeGrade', detailedResult },
    !matches.some(({ status }) => ['requested', 'accepted'].includes(status)) && {
      kind: 'findCenters',
    },
    { kind: 'calculateCost' },
  ];
}

/**
 * Returns the suggested actions for `card`, most urgent first, and at least one.
 * The three lists hold that card's records; `testResults` is ordered newest first.
 */
export function listSuggestions({ card, today, applications, matches, testResults }) {
  const renewalWindow = getRenewalWindow(card, today);
  const isExpired = renewalWindow?.status === 'expired';
  const openApplications = applications.filter((application) =>
    isApplicationOpen(application, today),
  );
  const facts = {
    card,
    renewalWindow,
    isExpired,
    matches,
    testResults,
    detailedResult: testResults.find(({ kind }) => kind === 'detailed'),
    hasOpenApplication: (type) => openApplications.some((application) => application.type === type),
  };

  return [
    ...openApplications.map((application) => suggestForApplication(application, facts)),
    ...(card.grade === 'none' || isExpired ? suggestWithoutGrade(facts) : suggestWithGrade(facts)),
  ]
    .filter(Boolean)
    .sort(
      (first, second) =>
        KINDS_BY_PRIORITY.indexOf(first.kind) - KINDS_BY_PRIORITY.indexOf(second.kind),
    );
}
