import { TextField } from './TextField';

export function DateField(props) {
  return <TextField icon="calendar-outline" inputMode="decimal" {...props} />;
}

export function PhoneField(props) {
  return (
    <TextField
      icon="call-outline"
      inputMode="tel"
      autoComplete="tel"
      placeholder="010-0000-0000"
      {...props}
    />
  );
}
