import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `role` is `radio` or `checkbox` for a choice, and `button` for a chip that opens a sheet. */
export function Chip({
  label,
  icon,
  isSelected = false,
  isOnCard = false,
  role = 'button',
  onPress,
}) {
  const color = isSelected ? 'white' : 'default';
  const idleBackground = isOnCard ? 'bg-gray-100' : 'bg-white';
  const stateProps =
    role === 'button'
      ? { accessibilityState: { selected: isSelected } }
      : { 'aria-checked': isSelected };
  return (
    <Touchable
      label={label}
      role={role}
      {...stateProps}
      onPress={onPress}
      className={`max-w-full min-w-12 flex-row items-center justify-center gap-1 rounded-3xl px-4 py-1 ${isSelected ? 'bg-purple-700' : idleBackground}`}
    >
      <Text variant="secondary" isBold color={color} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} size={18} color={color} />}
    </Touchable>
  );
}
