import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip } from '@/components';
import { AreaSheet } from './AreaSheet';
import { useAreas } from './useAreas';

/** `value` is a region code, or null for every area. */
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
