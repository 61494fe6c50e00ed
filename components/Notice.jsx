import { View } from 'react-native';
import { tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A footnote, or with `tone` a tinted banner. `children` go below the message. */
export function Notice({
  title,
  message,
  tone,
  icon = 'information-circle-outline',
  children,
  ...props
}) {
  const color = tone ?? 'gray';
  return (
    <View
      className={tone ? 'gap-2 rounded-2xl px-4 py-3' : 'gap-2 px-1'}
      style={tone && { backgroundColor: tones[tone].background }}
      {...props}
    >
      <View className="flex-row gap-2">
        <Icon name={icon} size={22} color={color} />
        <View className="flex-1">
          {title ? (
            <Text variant="secondary" isBold color={color}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="secondary" color={color}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}
