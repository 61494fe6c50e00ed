import { Pressable } from 'react-native';

/** The base of every control: it has a role, is at least 48 high, and dims while pressed. */
export function Touchable({ label, role = 'button', className = '', ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-12 active:opacity-70 ${className}`}
      {...props}
    />
  );
}
