import { View } from 'react-native';
import { ListRow } from '../ListRow';

/** A ListRow that is one switch, so that the whole row is the touch target. */
export function SwitchRow({ label, value, onChange, icon, tone, description }) {
  const track = (
    <View
      className={`h-8 w-14 justify-center rounded-full px-1 ${value ? 'items-end bg-purple-600' : 'items-start bg-gray-500'}`}
    >
      <View className="h-6 w-6 rounded-full bg-white" />
    </View>
  );
  return (
    <ListRow
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      icon={icon}
      tone={tone}
      title={label}
      description={description}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}
