import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../Card';

export function Skeleton({ cardCount = 3 }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className="gap-3">
        {Array.from({ length: cardCount }, (_, index) => (
          <Card key={index}>
            <View className="flex-row items-center gap-3">
              <View className="h-12 w-12 rounded-full bg-purple-100" />
              <View className="flex-1 gap-2">
                <View className="h-4 w-1/2 rounded-full bg-purple-100" />
                <View className="h-3 w-3/4 rounded-full bg-gray-100" />
              </View>
            </View>
            <View className="h-3 rounded-full bg-gray-100" />
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}
