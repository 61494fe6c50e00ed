import { Button, ErrorNotice, Screen, UnsavedChangesGuard } from '@/components';

/** The screen of a `form` from useServerForm. */
export function FormScreen({
  form,
  submitLabel,
  onSubmit = form.submitForm,
  children,
  ...screenProps
}) {
  const { write, hasChanges, isSavedRef } = form;
  const footer = (
    <>
      <ErrorNotice error={write.error} />
      <Button label={submitLabel} isLoading={write.isPending} onPress={onSubmit} />
    </>
  );
  return (
    <Screen footer={footer} {...screenProps}>
      {children}
      <UnsavedChangesGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </Screen>
  );
}
