import { ScrollView, View } from 'react-native';
import { Chip } from './Chip';

/** A row of Chips that scrolls to the screen's edges. */
export function ChipRow(props) {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5" {...props} />
      </ScrollView>
    </View>
  );
}

/** A ChipRow that selects one of `options` (`{ value, label }`) to filter a list. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
