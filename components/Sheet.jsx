import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContext } from '@/contexts/ScrollContext';
import { useCurrentToast } from '@/contexts/ToastContext';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toast } from './Toast';

/** A modal has its own window, which covers the screen's toast. */
function SheetToast() {
  const toast = useCurrentToast();
  return toast && <Toast toast={toast} />;
}

/**
 * A bottom sheet. iOS cannot present a picker or another sheet while this one is closing, so open
 * those from inside the sheet and close it afterwards.
 */
export function Sheet({ isVisible, title, footer, isFullHeight = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-black/50" style={{ paddingTop: insets.top + 24 }}>
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            className="absolute inset-0"
            onPress={onClose}
          />
          <View
            className={`shrink rounded-t-3xl bg-white ${isFullHeight ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom + 16 }}
            onAccessibilityEscape={onClose}
          >
            <View className="flex-row items-center gap-2 px-5 pb-3 pt-5">
              <Text variant="heading" role="heading" className="flex-1">
                {title}
              </Text>
              <IconButton
                icon="close"
                background="gray"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5 pb-2">
                <ScrollContext value={null}>{children}</ScrollContext>
              </View>
            </ScrollView>
            <SheetToast />
            {footer ? <View className="gap-2 px-5 pt-3">{footer}</View> : null}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
