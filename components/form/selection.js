/** Returns the selection logic of a choice input. With `isMultiple`, `value` is an array. */
export function createSelection({ value, isMultiple, onChange }) {
  const isSelected = (optionValue) =>
    isMultiple ? value.includes(optionValue) : value === optionValue;

  function selectOption(optionValue) {
    if (!isMultiple) onChange(optionValue);
    else if (isSelected(optionValue)) onChange(value.filter((item) => item !== optionValue));
    else onChange([...value, optionValue]);
  }

  return {
    isSelected,
    selectOption,
    groupRole: isMultiple ? 'group' : 'radiogroup',
    optionRole: isMultiple ? 'checkbox' : 'radio',
  };
}
