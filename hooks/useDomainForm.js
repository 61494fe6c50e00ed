import { hasFieldErrors } from '@naranhi/domain';
import { set, useForm } from 'react-hook-form';

function createResolver(validate) {
  return (values) => {
    const errors = {};
    for (const [fieldName, errorCode] of Object.entries(validate(values))) {
      set(errors, fieldName, { type: errorCode });
    }
    return { values: hasFieldErrors(errors) ? {} : values, errors };
  };
}

/**
 * react-hook-form with a domain validator, `validate(values) => { fieldName: errorCode }`.
 * `showFieldErrors(error)` shows the server's `fieldErrors` beside the same fields.
 */
export function useDomainForm({ validate, ...formOptions }) {
  const form = useForm({ ...formOptions, resolver: createResolver(validate) });

  function showFieldErrors({ fieldErrors = {} }) {
    Object.entries(fieldErrors).forEach(([fieldName, errorCode], index) => {
      form.setError(fieldName, { type: errorCode }, { shouldFocus: index === 0 });
    });
  }

  return { ...form, showFieldErrors };
}
