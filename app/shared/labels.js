import { SERVICE_APPEARANCES } from '@/constants/serviceAppearances';
import { i18n } from '@/locales/i18n';

const WEEKDAY_RANGE_NAMES = {
  'mon,tue,wed,thu,fri': 'mondayToFriday',
  'mon,tue,wed,thu,fri,sat': 'mondayToSaturday',
  'mon,tue,wed,thu,fri,sat,sun': 'everyDay',
};

/** Returns `{ value, label, icon, tone }`, for a ChoiceList option or a Badge. */
export function buildServiceOption(serviceType) {
  const label = i18n.t(`serviceTypes.${serviceType}`);
  return { value: serviceType, label, ...SERVICE_APPEARANCES[serviceType] };
}

/** `days` are in week order. */
export function formatWeekdays(days) {
  if (days.length === 1) return i18n.t(`weekdays.long.${days[0]}`);
  const rangeName = WEEKDAY_RANGE_NAMES[days.join()];
  if (rangeName) return i18n.t(`weekdays.${rangeName}`);
  return days.map((day) => i18n.t(`weekdays.short.${day}`)).join(i18n.t('weekdays.separator'));
}
