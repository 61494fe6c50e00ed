import { useCallback, useEffect, useRef } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollContext } from '@/contexts/ScrollContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { ScreenFrame } from './ScreenFrame';

// Leaves the error below a focused field visible above the footer.
const FOCUSED_FIELD_MARGIN = 64;

/**
 * A scrolling screen. It takes `title`, `headerAction`, `progress` (`{ current, total }`), `onBack`,
 * `onRefresh`, and a `footer` that stays above the keyboard.
 */
export function Screen({ onRefresh, children, ...frameProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const refreshProps = usePullToRefresh(onRefresh);
  const stepNumber = frameProps.progress?.current;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepNumber]);

  const scrollToView = useCallback((view) => {
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - 16 }),
    );
  }, []);

  return (
    <ScreenFrame {...frameProps}>
      {({ paddingBottom, footerHeight }) => (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          <View
            ref={contentRef}
            collapsable={false}
            className="grow gap-3 px-5 pt-2"
            style={{ paddingBottom }}
          >
            <ScrollContext value={scrollToView}>{children}</ScrollContext>
          </View>
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}
