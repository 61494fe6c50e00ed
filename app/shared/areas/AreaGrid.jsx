import { View } from 'react-native';
import { Field, Text, Touchable } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

/** Selects one of `options` (`{ value, label }`), in two columns in Korean alphabetical order. */
export function AreaGrid({ label, options, value, onChange }) {
  const widthClassName = useIsStackedLayout() ? 'w-full' : 'w-1/2';
  const sortedOptions = [...options].sort((first, second) => (first.label < second.label ? -1 : 1));

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
        {sortedOptions.map((option) => {
          const isSelected = option.value === value;
          return (
            <View key={option.value} className={`p-1 ${widthClassName}`}>
              <Touchable
                role="radio"
                aria-checked={isSelected}
                className={`min-h-14 grow justify-center rounded-2xl p-2 ${isSelected ? 'bg-purple-600' : 'bg-purple-100'}`}
                onPress={() => onChange(option.value)}
              >
                <Text isBold color={isSelected ? 'white' : 'default'} className="text-center">
                  {option.label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </Field>
  );
}
