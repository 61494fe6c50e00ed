import { View } from 'react-native';
import { tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'purple', icon }) {
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-lg px-2.5 py-1"
        style={{ backgroundColor: tones[tone].background }}
      >
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="caption" isBold color={tone} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
