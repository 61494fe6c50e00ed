import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field } from './Field';

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function changeValue(difference) {
    const newValue = Math.min(Math.max(value + difference, min), max);
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  return (
    <Field {...fieldProps}>
      <View className="flex-row flex-wrap items-center gap-2">
        {/* The label takes a shared row's spare width. Controls that wrap fill their own row. */}
        <Text isBold className="grow-[1000]">
          {label}
        </Text>
        <View className="max-w-full grow flex-row items-center justify-between gap-1">
          <IconButton
            icon="remove"
            color="purple"
            background="purple"
            label={t('common.decrease', { label })}
            disabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text isBold className="min-w-16 shrink px-1 text-center">
            {formatValue(value)}
          </Text>
          <IconButton
            icon="add"
            color="purple"
            background="purple"
            label={t('common.increase', { label })}
            disabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </View>
      </View>
    </Field>
  );
}
