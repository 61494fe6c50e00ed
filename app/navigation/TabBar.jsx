import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { fontSizes, shadows } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';

// Five labels share one row, so they grow only as far as the screen's width allows.
const MAX_FONT_SIZE_PER_WIDTH = 1 / 24;
// iOS has no trait for the role `tab`, so VoiceOver would read the label as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const maxFontSize = Math.max(width * MAX_FONT_SIZE_PER_WIDTH, fontSizes.caption);
  const fontSize = Math.min(fontSizes.caption * useTextScale(), maxFontSize);

  return (
    <View
      className="absolute bottom-0 left-0 right-0 px-4"
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {/* Covers the content that would show between the bar and the screen's bottom edge. */}
      <View className="absolute bottom-0 left-0 right-0 top-9 bg-purple-100" />
      <View
        role="tablist"
        className="h-[70px] flex-row rounded-3xl bg-white px-1"
        style={{ boxShadow: shadows.floating }}
      >
        {tabs.map(({ name, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'purple' : 'gray';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-w-12 grow items-center justify-center"
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={26} color={color} />
              <Text isBold color={color} style={{ fontSize, lineHeight: 22 }}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
