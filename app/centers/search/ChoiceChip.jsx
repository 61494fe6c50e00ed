import { useState } from 'react';
import { Chip, ChoiceList, Sheet } from '@/components';

/** A chip that opens a sheet of `options`. It shows `placeholder` while `value` is null. */
export function ChoiceChip({ title, placeholder, options, value, onChange }) {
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
        label={isSelected ? options.find((option) => option.value === value).label : placeholder}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <ChoiceList
          accessibilityLabel={title}
          options={options}
          value={value}
          onChange={selectOption}
        />
      </Sheet>
    </>
  );
}
