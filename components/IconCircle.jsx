import { View } from 'react-native';
import { tones } from '@/constants/theme';
import { Icon } from './Icon';

export function IconCircle({ icon, tone = 'purple', size = 52 }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tones[tone].background }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
