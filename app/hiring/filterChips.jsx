import { JOB_SERVICE_TYPES } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChoiceList, Sheet } from '@/components';
import { buildServiceOption } from '../consoles';
import { AreaSheet } from './AreaSheet';
import { useAreas } from './queries';

// A null `value` means that the chip does not filter.

export function AreaChip({ value, onChange }) {
  const { t } = useTranslation();
  const { getAreaName } = useAreas();
  const [isOpen, setIsOpen] = useState(false);

  function clearArea() {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={value !== null}
        label={value ? getAreaName(value) : t('areas.label')}
        onPress={() => setIsOpen(true)}
      />
      <AreaSheet
        isVisible={isOpen}
        value={value}
        footer={<Button variant="secondary" label={t('areas.showAll')} onPress={clearArea} />}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function OptionChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(newValue) {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <Chip
        icon="chevron-down"
        isSelected={value !== null}
        label={selectedOption?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChoiceList
          accessibilityLabel={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={selectValue}
        />
      </Sheet>
    </>
  );
}

export function ServiceChip(props) {
  const { t } = useTranslation();
  return (
    <OptionChip
      label={t('jobs.serviceType')}
      options={JOB_SERVICE_TYPES.map(buildServiceOption)}
      {...props}
    />
  );
}
