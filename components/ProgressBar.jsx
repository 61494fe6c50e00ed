import { View } from 'react-native';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ label, fraction, isOnPrimary = false }) {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2.5 w-full shrink overflow-hidden rounded-full ${isOnPrimary ? 'bg-purple-500' : 'bg-purple-200'}`}
    >
      <View
        className={`h-full rounded-full ${isOnPrimary ? 'bg-amber-200' : 'bg-purple-600'}`}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
