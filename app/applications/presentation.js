export const FORM_TITLE_ICONS = {
  first: { icon: 'document-text', tone: 'blue' },
  renewal: { icon: 'refresh', tone: 'amber' },
  gradeChange: { icon: 'swap-vertical', tone: 'purple' },
  benefitChange: { icon: 'business', tone: 'teal' },
};

/** Returns the arguments of `navigation.navigate` that open an application. */
export function getApplicationRoute({ id, status }) {
  return [status === 'draft' ? 'ApplicationForm' : 'ApplicationStatus', { applicationId: id }];
}
