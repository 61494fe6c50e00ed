import { Text as NativeText } from 'react-native';
import { fontFamilies, fontSizes, foregroundColors, LINE_HEIGHT_RATIO } from '@/constants/theme';
import { useTextScale } from '@/hooks/useTextScale';

const BOLD_VARIANTS = ['display', 'title', 'question', 'heading'];

/** Sizes above `body` grow by the same number of points as `body`, so that titles still fit. */
export function scaleFontSize(fontSize, textScale) {
  return Math.round(fontSize + Math.min(fontSize, fontSizes.body) * (textScale - 1));
}

/** `variant` is a key of `fontSizes`, and `color` a key of `foregroundColors`. */
export function Text({
  variant = 'body',
  color = 'default',
  isBold = BOLD_VARIANTS.includes(variant),
  style,
  ...props
}) {
  const fontSize = scaleFontSize(fontSizes[variant], useTextScale());
  const textStyle = {
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    fontFamily: isBold ? fontFamilies.bold : fontFamilies.regular,
    color: foregroundColors[color],
    maxWidth: '100%',
  };
  return (
    <NativeText
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, style]}
      {...props}
    />
  );
}
