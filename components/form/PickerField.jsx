import { Keyboard } from 'react-native';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, getAccessibilityHint, getInputBoxClassName } from './Field';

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

  function openPicker() {
    // An input that kept the focus would reopen the keyboard when the sheet closes.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}: ${text}`}
        accessibilityHint={getAccessibilityHint(fieldProps)}
        onPress={openPicker}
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
