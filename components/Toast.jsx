import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

export function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={{
        position: 'absolute',
        top: insets.top + 10,
        left: 20,
        right: 20,
        pointerEvents: 'none',
      }}
    >
      <View
        role="alert"
        testID="toast"
        className={`flex-row items-center gap-2 rounded-2xl px-4 py-3.5 ${isError ? 'bg-rose-800' : 'bg-gray-800'}`}
        style={{ boxShadow: shadows.floating }}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="white" />
        <Text variant="secondary" isBold color="white" className="flex-1">
          {message}
        </Text>
      </View>
    </Animated.View>
  );
}
