import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { shadows } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_MARGIN = 8;

export function Toast({ toast: { message, isError } }) {
  return (
    <Animated.View entering={FadeIn.duration(180)}>
      <View
        role="alert"
        testID="toast"
        className={`mx-5 flex-row items-center gap-2 rounded-2xl px-4 py-3.5 ${isError ? 'bg-rose-800' : 'bg-gray-800'}`}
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

/** Floats `bottom` points above the bottom edge or the keyboard, and passes touches through. */
export function FloatingToast({ toast, bottom }) {
  const position = { position: 'absolute', left: 0, right: 0, bottom: bottom + TOAST_MARGIN };
  return (
    <KeyboardStickyView style={{ ...position, pointerEvents: 'none' }}>
      <Toast toast={toast} />
    </KeyboardStickyView>
  );
}
