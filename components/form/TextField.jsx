import { useState } from 'react';
import { TextInput, View } from 'react-native';
import {
  colors,
  fontFamilies,
  fontSizes,
  foregroundColors,
  LINE_HEIGHT_RATIO,
} from '@/constants/theme';
import { useIsStackedLayout, useTextScale } from '@/hooks/useTextScale';
import { Icon } from '../Icon';
import { scaleFontSize } from '../Text';
import { Field, getAccessibilityHint, getInputBoxClassName } from './Field';

/**
 * Other props go to TextInput. Pass no `maxLength` and no formatter for Hangul, because both break
 * syllable composition; the domain validator checks the length.
 */
export function TextField({
  label,
  accessibilityLabel = label,
  hint,
  errorCode,
  icon,
  trailing,
  maxTextScale = Infinity,
  value,
  onChange,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isStacked = useIsStackedLayout();
  const fontSize = scaleFontSize(fontSizes.body, Math.min(useTextScale(), maxTextScale));
  // iOS misplaces the text of a single-line input that has a line height.
  const lineHeight = inputProps.multiline ? fontSize * LINE_HEIGHT_RATIO : undefined;

  return (
    <Field label={label} hint={hint} errorCode={errorCode}>
      <View className={getInputBoxClassName({ errorCode, isFocused })}>
        {icon && !isStacked && <Icon name={icon} size={22} color="gray" />}
        <TextInput
          aria-label={accessibilityLabel}
          aria-invalid={Boolean(errorCode)}
          accessibilityHint={getAccessibilityHint({ hint, errorCode })}
          allowFontScaling={false}
          autoCorrect={false}
          placeholderTextColor={colors.gray[500]}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`flex-1 py-3 ${inputProps.multiline ? 'min-h-32' : 'min-h-12'}`}
          style={{
            fontSize,
            lineHeight,
            fontFamily: fontFamilies.regular,
            color: foregroundColors.default,
          }}
          value={value ?? ''}
          onChangeText={onChange}
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            inputProps.onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            inputProps.onBlur?.();
          }}
        />
        {trailing}
      </View>
    </Field>
  );
}
