import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/ToastContext';
import { useServerWrite } from './useServerWrite';

/**
 * Returns `confirmAction({ textKey, textParams, isDestructive, sendRequest, onSuccess })` and the
 * `sheetProps` of its ConfirmSheet. `textKey` has the messages `title`, `message`, `confirm`, `done`.
 */
export function useConfirmation() {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [action, setAction] = useState(null);
  const [isVisible, setIsVisible] = useState(false);
  const getText = (name) => action && t(`${action.textKey}.${name}`, action.textParams);

  const write = useServerWrite({
    mutationFn: (input) => action.sendRequest(input),
    onSuccess(result) {
      setIsVisible(false);
      showToast(getText('done'));
      action.onSuccess?.(result);
    },
    onError(error) {
      // The sheet stays open only if confirming again can succeed.
      if (error.isTransient) return;
      setIsVisible(false);
      showError(error);
    },
  });

  function confirmAction(newAction) {
    write.reset();
    setAction(newAction);
    setIsVisible(true);
  }

  const sheetProps = {
    isVisible,
    isDestructive: action?.isDestructive,
    title: getText('title'),
    message: getText('message'),
    confirmLabel: getText('confirm'),
    cancelLabel: t('states.goBack'),
    isLoading: write.isPending,
    error: write.error?.isTransient ? write.error : null,
    onConfirm: write.mutate,
    onClose: () => setIsVisible(false),
  };
  return { confirmAction, sheetProps };
}
