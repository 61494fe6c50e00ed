import { MAX_RESUME_AREA_COUNT } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, ListRow, PickerField } from '@/components';
import { AreaSheet, useAreas } from '../shared';

/** `value` is a region code. */
export function AreaField({ value, onChange, ...fieldProps }) {
  const { getAreaName } = useAreas();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="location-outline"
        valueText={getAreaName(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <AreaSheet
        isVisible={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** `value` is an array of region codes. */
export function AreaListField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { getAreaName } = useAreas();
  const [isOpen, setIsOpen] = useState(false);

  const renderRemoveButton = (area) => (
    <Button
      variant="destructiveText"
      label={t('areas.remove')}
      accessibilityLabel={t('areas.removeNamed', { name: getAreaName(area) })}
      onPress={() => onChange(value.filter((otherArea) => otherArea !== area))}
    />
  );

  return (
    <Field {...fieldProps}>
      {value.map((area) => (
        <ListRow
          key={area}
          icon="location"
          tone="green"
          title={getAreaName(area)}
          trailing={renderRemoveButton(area)}
        />
      ))}
      {value.length < MAX_RESUME_AREA_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('areas.add')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <AreaSheet
        isVisible={isOpen}
        nearbyArea={value[0]}
        onSelect={(area) => onChange([...new Set([...value, area])])}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
