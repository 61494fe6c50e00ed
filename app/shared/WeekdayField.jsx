import { WEEKDAYS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, SegmentedControl } from '@/components';

// Seven targets of 48 do not fit one row of a phone.
const ROWS = [WEEKDAYS.slice(0, 5), WEEKDAYS.slice(5)];

export function WeekdayField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const buildOption = (day) => ({
    value: day,
    label: t(`weekdays.short.${day}`),
    accessibilityLabel: t(`weekdays.long.${day}`),
  });

  return (
    <Field {...fieldProps}>
      <View className="gap-1">
        {ROWS.map((days) => (
          <SegmentedControl
            key={days[0]}
            isMultiple
            accessibilityLabel={fieldProps.label}
            options={days.map(buildOption)}
            value={value}
            onChange={onChange}
          />
        ))}
      </View>
    </Field>
  );
}
