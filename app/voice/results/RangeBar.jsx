import { View } from 'react-native';

/** Marks `value` against `range` (`[minimum, maximum]`) on an axis from 0 to `axisMaximum`. */
export function RangeBar({ value, range, axisMaximum }) {
  const getPercent = (axisValue) => 100 * Math.min(axisValue / axisMaximum, 1);
  const [startPercent, endPercent] = range.map(getPercent);
  return (
    <View aria-hidden className="h-6 justify-center">
      <View className="h-2.5 rounded-full bg-gray-200" />
      <View
        className="absolute h-2.5 rounded-full bg-green-300"
        style={{ left: `${startPercent}%`, width: `${endPercent - startPercent}%` }}
      />
      <View
        className="absolute -ml-3 h-6 w-6 rounded-full border-[3px] border-white bg-gray-800"
        style={{ left: `${getPercent(value)}%` }}
      />
    </View>
  );
}
