import { ActivityIndicator } from 'react-native';
import { foregroundColors } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-14 bg-purple-600', color: 'white' },
  secondary: { className: 'min-h-14 border border-purple-600 bg-white', color: 'purple' },
  inverse: { className: 'min-h-14 bg-white', color: 'purple' },
  destructive: { className: 'min-h-14 bg-rose-700', color: 'white' },
  text: { className: '', color: 'purple' },
  destructiveText: { className: '', color: 'rose' },
};

/** While `isLoading`, the button shows progress and ignores presses. */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isLoading = false,
  className = '',
  onPress,
}) {
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 ${variantClassName} ${className}`}
    >
      {isLoading && <ActivityIndicator color={foregroundColors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={22} color={color} />}
      <Text isBold color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
