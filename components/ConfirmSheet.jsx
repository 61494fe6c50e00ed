import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action. `isLoading` and `error` show the action's progress and failure. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  error,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      {message ? <Text color="gray">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
