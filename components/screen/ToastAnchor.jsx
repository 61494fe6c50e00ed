import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useCurrentToast } from '@/contexts/ToastContext';

function FocusedAnchor({ bottom, setBottom }) {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (isFocused) setBottom(bottom);
  }, [bottom, isFocused, setBottom]);
  return null;
}

/** While its screen is focused, keeps the toast `bottom` points above the bottom edge. */
export function ToastAnchor({ bottom }) {
  const toast = useCurrentToast();
  return toast && <FocusedAnchor bottom={bottom} setBottom={toast.setBottom} />;
}
