import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, getInputBoxClassName } from './Field';

/** An input box that shows `valueText` and opens a sheet. */
export function PickerField({
  valueText,
  placeholder,
  icon,
  trailingIcon = 'chevron-down',
  onPress,
  ...fieldProps
}) {
  const isStacked = useIsStackedLayout();
  const text = valueText || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        className={getInputBoxClassName(fieldProps)}
      >
        {icon && !isStacked && <Icon name={icon} size={22} color="gray" />}
        <Text color={valueText ? 'default' : 'gray'} className="flex-1 py-3">
          {text}
        </Text>
        <Icon name={trailingIcon} size={20} />
      </Touchable>
    </Field>
  );
}
