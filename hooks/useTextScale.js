import { useWindowDimensions } from 'react-native';
import { useSettingsStore } from '@/stores/settingsStore';

const MAX_TEXT_SCALE = 2;
const MIN_ROW_LAYOUT_WIDTH = 290;

/** Returns the text size setting combined with the system font scale. */
export function useTextScale() {
  const { fontScale } = useWindowDimensions();
  const textScale = useSettingsStore((state) => state.textScale);
  return Math.min(textScale * fontScale, MAX_TEXT_SCALE);
}

/** True when the text is so large for the screen that a row should become a column. */
export function useIsStackedLayout() {
  const { width } = useWindowDimensions();
  return width / useTextScale() < MIN_ROW_LAYOUT_WIDTH;
}
