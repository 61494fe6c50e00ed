import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { FloatingToast } from '@/components/Toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/locales/errorMessages';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useToast] = createRequiredContext('ToastProvider');
const CurrentToastContext = createContext(null);

/** Returns `{ showToast(message), showError(error) }`. */
export { useToast };

/** Returns `{ message, isError, setBottom(points) }` while a toast is visible, and otherwise null. */
export function useCurrentToast() {
  return useContext(CurrentToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [bottom, setBottom] = useState(0);
  const actions = useMemo(
    () => ({
      showToast: (message) => setToast({ message, isError: false, setBottom }),
      showError: (error) => setToast({ message: getErrorMessage(error), isError: true, setBottom }),
    }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
      {toast && <FloatingToast toast={toast} bottom={bottom} />}
    </ToastContext>
  );
}
