import { getRenewalWindow } from '../cards/renewal.js';

export const APPLICATION_TYPES = ['first', 'renewal', 'change'];
export const CHANGE_TYPES = ['grade', 'benefit'];
export const APPLICATION_STATUSES = ['draft', 'queued', 'sending', 'sent', 'failed'];

/** The four title boxes of the official form. */
export const FORM_TITLES = {
  first: { type: 'first', changeType: null },
  renewal: { type: 'renewal', changeType: null },
  gradeChange: { type: 'change', changeType: 'grade' },
  benefitChange: { type: 'change', changeType: 'benefit' },
};

/** Returns the key of `FORM_TITLES` for an application. */
export function getFormTitle({ type, changeType }) {
  return type === 'change' ? `${changeType}Change` : type;
}

/** Returns the reason why `card` cannot file an application of `type` on `today`, or null. */
export function getApplicationTypeError({ type, card, today }) {
  if (type === 'first') return null;
  if (card.grade === 'none') return 'existing_grade_required';

  const renewalStatus = getRenewalWindow(card, today)?.status;
  if (renewalStatus === 'expired') return 'grade_expired';
  if (type === 'change') return null;
  if (!renewalStatus) return 'grade_expiry_required';
  return renewalStatus === 'notOpen' ? 'renewal_not_open' : null;
}

/** Returns the keys of `FORM_TITLES` that `card` can file on `today`. */
export function listFormTitles(card, today) {
  const titlesWithGrade = ['renewal', 'gradeChange', 'benefitChange'].filter(
    (formTitle) => !getApplicationTypeError({ ...FORM_TITLES[formTitle], card, today }),
  );
  return titlesWithGrade.length > 0 ? titlesWithGrade : ['first'];
}

/** Returns `first`, `renewal` or null. A card does not show whether a change is needed. */
export function recommendFormTitle(card, today) {
  const [formTitle] = listFormTitles(card, today);
  return FORM_TITLES[formTitle].type === 'change' ? null : formTitle;
}
