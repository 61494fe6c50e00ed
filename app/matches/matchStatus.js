import { i18n } from '@/locales/i18n';

export const MATCH_APPEARANCES = {
  requested: { icon: 'mail', tone: 'amber' },
  accepted: { icon: 'checkmark-circle', tone: 'green' },
  declined: { icon: 'close-circle', tone: 'rose' },
  cancelled: { icon: 'remove-circle', tone: 'gray' },
  expired: { icon: 'hourglass', tone: 'gray' },
};

export function buildMatchBadge({ status }) {
  return { label: i18n.t(`matches.statuses.${status}`), tone: MATCH_APPEARANCES[status].tone };
}
