import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../form/PickerField';
import { AddressSheet } from './AddressSheet';

/** `value` is `{ address, regionCode, lat, lng }` or null. */
export function AddressField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectAddress({ address, regionCode, lat, lng }) {
    setIsOpen(false);
    onChange({ address, regionCode, lat, lng });
  }

  return (
    <>
      <PickerField
        icon="home-outline"
        trailingIcon="search"
        valueText={value?.address}
        placeholder={t('address.find')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <AddressSheet
        key={value?.address}
        isVisible={isOpen}
        initialQuery={value?.address ?? ''}
        onSelect={selectAddress}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
