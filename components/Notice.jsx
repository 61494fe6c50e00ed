import { View } from 'react-native';
import { tones } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

// On a phone, these roles alone make no screen reader speak.
const ANNOUNCED_ROLES = ['alert', 'status'];

/**
 * A footnote, or with `tone` a tinted banner. `children` go below the message. With the `role`
 * `alert` or `status`, the screen reader speaks its text.
 */
export function Notice({
  title,
  message,
  tone,
  icon = 'information-circle-outline',
  children,
  ...props
}) {
  const color = tone ?? 'gray';
  const text = [title, message].filter(Boolean).join('\n');
  useAnnouncement(ANNOUNCED_ROLES.includes(props.role) ? text : null);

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
