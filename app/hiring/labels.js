import { isOvernightShift } from '@naranhi/domain';
import { formatWon } from '@/locales/format';
import { i18n } from '@/locales/i18n';

export const OFFER_APPEARANCES = {
  sent: { icon: 'mail', tone: 'amber' },
  accepted: { icon: 'checkmark-circle', tone: 'green' },
  declined: { icon: 'close-circle', tone: 'gray' },
  withdrawn: { icon: 'remove-circle', tone: 'gray' },
};

export function buildOfferBadge({ status }) {
  return { label: i18n.t(`offers.statuses.${status}`), tone: OFFER_APPEARANCES[status].tone };
}

/** Returns, for example, `시급 13,000원`. */
export function formatPay({ pay, payUnit }) {
  return i18n.t(`jobs.payAmounts.${payUnit}`, { amount: formatWon(pay) });
}

/** Formats `HH:mm` as `오후 2:30`. */
export function formatShiftTime(time) {
  const [hour, minuteText] = [Number(time.slice(0, 2)), time.slice(3)];
  const clockTime = `${hour % 12 || 12}:${minuteText}`;
  return i18n.t(hour < 12 ? 'jobs.morningTime' : 'jobs.afternoonTime', { time: clockTime });
}

export function formatShift(post) {
  const endText = formatShiftTime(post.endTime);
  return i18n.t('jobs.shift', {
    start: formatShiftTime(post.startTime),
    end: isOvernightShift(post) ? i18n.t('jobs.nextDayTime', { time: endText }) : endText,
  });
}

export function formatYears(count) {
  return count === 0 ? i18n.t('resumes.underOneYear') : i18n.t('resumes.yearCount', { count });
}

export function formatExperience({ years }) {
  return i18n.t('resumes.experience', { years: formatYears(years) });
}
