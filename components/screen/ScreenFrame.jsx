import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/hooks/useIsOnline';
import { Notice } from '../Notice';
import { ScreenHeader } from './ScreenHeader';
import { TabHeader } from './TabHeader';
import { ToastAnchor } from './ToastAnchor';

const CONTENT_BOTTOM_MARGIN = 20;

/**
 * The header, offline banner, insets and footer that Screen and ListScreen share.
 * `children({ paddingBottom, footerHeight })` renders the content between them.
 */
export function ScreenFrame({ title, headerAction, progress, onBack, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight ?? insets.bottom;

  return (
    <View className="flex-1 bg-purple-100" style={{ paddingTop: insets.top }}>
      {tabBarHeight !== undefined && <TabHeader title={title} />}
      {tabBarHeight === undefined && title !== undefined && (
        <ScreenHeader title={title} action={headerAction} progress={progress} onBack={onBack} />
      )}
      {!isOnline && (
        <View className="px-5 pb-1 pt-1">
          <Notice role="status" tone="amber" icon="cloud-offline" title={t('errors.offline')} />
        </View>
      )}
      {children({
        paddingBottom: CONTENT_BOTTOM_MARGIN + (footer ? 0 : bottomInset),
        footerHeight,
      })}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="bg-purple-100" style={{ paddingBottom: bottomInset }}>
            <View
              className="gap-2 px-5 pb-4 pt-2"
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
      <ToastAnchor bottom={bottomInset + (footer ? footerHeight : 0)} />
    </View>
  );
}
