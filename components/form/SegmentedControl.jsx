import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { createSelection } from './selection';

/** Short `options` of `{ value, label, accessibilityLabel? }` on a card. They wrap as needed. */
export function SegmentedControl({
  options,
  value,
  isMultiple,
  onChange,
  accessibilityLabel,
  ...fieldProps
}) {
  const selection = createSelection({ value, isMultiple, onChange });
  return (
    <Field {...fieldProps}>
      <View
        role={selection.groupRole}
        aria-label={accessibilityLabel ?? fieldProps.label}
        className="flex-row flex-wrap gap-1"
      >
        {options.map((option) => {
          const isSelected = selection.isSelected(option.value);
          return (
            <Touchable
              key={String(option.value)}
              role={selection.optionRole}
              label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              onPress={() => selection.selectOption(option.value)}
              className={`min-w-12 max-w-full grow items-center justify-center rounded-xl px-2.5 py-1 ${isSelected ? 'bg-purple-600' : 'bg-gray-100'}`}
            >
              <Text
                variant="secondary"
                isBold
                color={isSelected ? 'white' : 'gray'}
                className="text-center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
