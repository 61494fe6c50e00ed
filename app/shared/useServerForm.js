import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useToast } from '@/contexts/ToastContext';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useServerWrite } from './useServerWrite';

/**
 * A form for FormScreen that sends its values with `saveValues`. After a save it shows
 * `savedMessage` and calls `leaveScreen(result)`, which by default goes back.
 */
export function useServerForm({ saveValues, savedMessage, leaveScreen, ...formOptions }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const isSavedRef = useRef(false);
  const form = useDomainForm(formOptions);

  const write = useServerWrite({
    mutationFn: saveValues,
    onSuccess(result) {
      isSavedRef.current = true;
      showToast(savedMessage);
      // The user can leave while the request is in flight.
      if (!navigation.isFocused()) return;
      if (leaveScreen) leaveScreen(result);
      else navigation.goBack();
    },
    onError: form.showFieldErrors,
  });

  return {
    ...form,
    write,
    isSavedRef,
    hasChanges: form.formState.isDirty,
    submitForm: form.handleSubmit((values) => write.mutate(values)),
  };
}
