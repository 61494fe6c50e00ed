import { View } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { createSelection } from './selection';

const MARK_ICONS = {
  radio: { selected: 'checkmark-circle', idle: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', idle: 'square-outline' },
};

function Choice({ option, role, isSelected, onPress }) {
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role={role}
      label={option.label}
      accessibilityHint={[option.badge, option.description].filter(Boolean).join('. ')}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-16 flex-row items-center gap-3 rounded-2xl border-2 bg-white px-4 py-3 ${isSelected ? 'border-purple-600' : 'border-gray-200'}`}
    >
      <Icon
        name={MARK_ICONS[role][isSelected ? 'selected' : 'idle']}
        size={28}
        color={isSelected ? 'purple' : 'gray'}
      />
      <View className="flex-1 gap-1">
        {option.badge ? <Badge label={option.badge} /> : null}
        <Text isBold color={isSelected ? 'purple' : 'default'}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="secondary" color="gray">
            {option.description}
          </Text>
        ) : null}
      </View>
      {option.icon && !isStacked && <IconCircle icon={option.icon} tone={option.tone} size={48} />}
    </Touchable>
  );
}

/** Large rows for `options` of `{ value, label, description?, badge?, icon?, tone? }`. */
export function ChoiceList({
  options,
  value,
  isMultiple,
  onChange,
  accessibilityLabel,
  ...fieldProps
}) {
  const selection = createSelection({ value, isMultiple, onChange });
  return (
    <Field {...fieldProps}>
      <View
        role={selection.groupRole}
        aria-label={accessibilityLabel ?? fieldProps.label}
        className="gap-2.5"
      >
        {options.map((option) => (
          <Choice
            key={String(option.value)}
            option={option}
            role={selection.optionRole}
            isSelected={selection.isSelected(option.value)}
            onPress={() => selection.selectOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
