import { WEEKDAYS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

export function WeekdayField(props) {
  const { t } = useTranslation();
  // Seven targets of 48 do not fit one row of a phone.
  const columnCount = useIsStackedLayout() ? 3 : 4;
  const options = WEEKDAYS.map((day) => ({
    value: day,
    label: t(`weekdays.short.${day}`),
    accessibilityLabel: t(`weekdays.long.${day}`),
  }));

  return <SegmentedControl isMultiple columnCount={columnCount} options={options} {...props} />;
}
