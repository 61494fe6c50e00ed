import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { ChoiceList } from './ChoiceList';
import { PickerField } from './PickerField';

/** Selects one of `options` (see ChoiceList) in a sheet. */
export function SelectField({ options, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <PickerField
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={t('common.select')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet isVisible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <ChoiceList
          accessibilityLabel={fieldProps.label}
          options={options}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}
