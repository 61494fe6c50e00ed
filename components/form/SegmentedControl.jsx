import { View } from 'react-native';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { createSelection } from './selection';

function Segment({ option, role, isSelected, columnCount, onPress }) {
  // Rounded down, so that a row's widths never add up to more than 100%.
  const cellStyle = columnCount
    ? { width: `${Math.floor(1000 / columnCount) / 10}%` }
    : { flexGrow: 1 };
  return (
    <View className="max-w-full p-0.5" style={cellStyle}>
      <Touchable
        role={role}
        label={option.accessibilityLabel ?? option.label}
        aria-checked={isSelected}
        onPress={onPress}
        className={`min-w-12 grow items-center justify-center rounded-xl px-2.5 py-1 ${isSelected ? 'bg-purple-600' : 'bg-gray-100'}`}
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
    </View>
  );
}

/**
 * Short `options` of `{ value, label, accessibilityLabel? }` on a card. They wrap as needed, or form
 * a grid of `columnCount` equal columns.
 */
export function SegmentedControl(props) {
  const { options, value, isMultiple, columnCount, onChange, accessibilityLabel, ...fieldProps } =
    props;
  const selection = createSelection({ value, isMultiple, onChange });
  return (
    <Field {...fieldProps}>
      <View
        role={selection.groupRole}
        aria-label={accessibilityLabel ?? fieldProps.label}
        className="-m-0.5 flex-row flex-wrap"
      >
        {options.map((option) => (
          <Segment
            key={String(option.value)}
            option={option}
            role={selection.optionRole}
            isSelected={selection.isSelected(option.value)}
            columnCount={columnCount}
            onPress={() => selection.selectOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
