import { useEffect, useMemo, useState } from 'react';
import { Toast } from '@/components/Toast';
import { getErrorMessage } from '@/locales/errorMessages';
import { createRequiredContext } from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useToast] = createRequiredContext('ToastProvider');

/** Returns `{ showToast(message), showError(error) }`. */
export { useToast };

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showToast: (message) => setToast({ message, isError: false }),
      showError: (error) => setToast({ message: getErrorMessage(error), isError: true }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
