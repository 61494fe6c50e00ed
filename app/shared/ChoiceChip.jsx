import { useState } from 'react';
import { Chip, ChoiceList, Sheet } from '@/components';

/**
 * A chip that opens a sheet of `options`. It shows `label` while `value` is null. With `nullLabel`,
 * the sheet starts with an option that selects null.
 */
export function ChoiceChip({ label, title = label, nullLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = value !== null;

  function selectOption(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={isSelected}
        label={isSelected ? options.find((option) => option.value === value).label : label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ChoiceList
          accessibilityLabel={title}
          options={nullLabel ? [{ value: null, label: nullLabel }, ...options] : options}
          value={value}
          onChange={selectOption}
        />
      </Sheet>
    </>
  );
}
