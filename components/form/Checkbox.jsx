import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

export function Checkbox({ label, description, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <Touchable
        role="checkbox"
        label={label}
        accessibilityHint={description}
        aria-checked={Boolean(value)}
        onPress={() => onChange(!value)}
        className="flex-row items-center gap-2.5 py-1.5"
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={30}
          color={value ? 'purple' : 'gray'}
        />
        <View className="flex-1">
          <Text>{label}</Text>
          {description ? (
            <Text variant="secondary" color="gray">
              {description}
            </Text>
          ) : null}
        </View>
      </Touchable>
    </Field>
  );
}
