import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollContext } from '@/contexts/ScrollContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/locales/errorMessages';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The label, hint and error around an input. `ref.focus()` scrolls it into view. */
export function Field({ ref, label, hint, errorCode, children }) {
  const { t } = useTranslation();
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollContext);
  const errorMessage = errorCode ? getErrorMessage({ code: errorCode }, t) : null;
  useAnnouncement(errorMessage && label ? `${label}: ${errorMessage}` : errorMessage);
  useImperativeHandle(ref, () => ({ focus: () => scrollToView?.(viewRef.current) }));

  return (
    <View ref={viewRef} collapsable={false} className="gap-2">
      {label ? (
        <Text variant="secondary" isBold>
          {label}
        </Text>
      ) : null}
      {children}
      {errorMessage && (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="alert-circle" size={22} color="rose" />
          <Text variant="secondary" color="rose" className="flex-1">
            {errorMessage}
          </Text>
        </View>
      )}
      {hint && !errorMessage ? (
        <Text variant="secondary" color="gray">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** A phone has no `aria-invalid`, so the screen reader gets an input's error as its hint. */
export function getAccessibilityHint({ hint, errorCode }) {
  return errorCode ? getErrorMessage({ code: errorCode }) : hint;
}

export function getInputBoxClassName({ errorCode, isFocused }) {
  const baseClassName = 'min-h-14 flex-row items-center gap-2 rounded-xl';
  if (errorCode) return `${baseClassName} border-2 border-rose-700 bg-rose-50 px-[13px]`;
  if (isFocused) return `${baseClassName} border-2 border-purple-600 bg-white px-[13px]`;
  return `${baseClassName} border border-gray-500 bg-gray-50 px-3.5`;
}
