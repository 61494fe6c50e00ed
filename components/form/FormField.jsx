import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds the input `as`, which takes `{ ref, value, errorCode, onChange }`, to a form's field. */
export function FormField({ control, name, as: Input = TextField, ...inputProps }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={value}
      errorCode={fieldState.error?.type}
      onChange={onChange}
      {...inputProps}
    />
  );
}
