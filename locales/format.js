// These follow the current language. A component that calls them re-renders through useTranslation.
import { calculateAge, getSeoulDateTime } from '@naranhi/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from './i18n';

const DATE_LOCALES = { ko, en: enUS };
const NO_BREAK_SPACE = '\u00a0';
const numberFormat = new Intl.NumberFormat('en-US');

function formatWithPattern(localText, patternName) {
  return format(parseISO(localText), i18n.t(`formats.${patternName}`), {
    locale: DATE_LOCALES[i18n.language],
  });
}

/** Formats a `YYYY-MM-DD` date as `2027년 1월 9일`. */
export function formatDate(date) {
  return formatWithPattern(date, 'date');
}

/** Formats a `YYYY-MM-DD` date as `1월 9일`. */
export function formatMonthDay(date) {
  return formatWithPattern(date, 'monthDay');
}

/** Formats an instant as `1월 9일 오후 2:14`, in Seoul time. */
export function formatDateTime(instant) {
  return formatWithPattern(getSeoulDateTime(instant), 'dateTime');
}

/** Formats a `YYYY-MM-DD` date, or null, as the initial text of a date field. */
export function formatDateInput(date) {
  return date?.replaceAll('-', '.') ?? '';
}

export function formatNumber(value) {
  return numberFormat.format(value);
}

export function formatWon(amount) {
  return i18n.t('formats.won', { amount: formatNumber(amount) });
}

/** Returns, for example, `어머니 · 82세 · 3등급`. A line breaks only between the parts. */
export function formatCardSummary(card, today) {
  return [
    i18n.t(`relations.${card.relation}`),
    i18n.t('formats.age', { age: calculateAge(card.birthDate, today) }),
    i18n.t(`grades.${card.grade}`),
  ]
    .map((part) => part.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

export function formatServiceTypes(serviceTypes) {
  return serviceTypes.map((serviceType) => i18n.t(`serviceTypes.${serviceType}`)).join(' · ');
}
