import { View } from 'react-native';
import { Badge, Icon, IconCircle, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

/** The first line of a list card. `badge` holds the props of a Badge. */
export function TitleRow({ title, badge }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="heading">{title}</Text>
      {badge && <Badge label={badge.label} tone={badge.tone} />}
    </View>
  );
}

/** One fact of a list card. */
export function FactLine({ icon, iconColor = 'gray', text }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** One labelled fact of a detail screen. */
export function FactRow({ icon, tone, label, value }) {
  const isStacked = useIsStackedLayout();
  return (
    <View accessible className="flex-row items-center gap-3">
      {!isStacked && <IconCircle icon={icon} tone={tone} size={44} />}
      <View className="flex-1">
        <Text variant="secondary" color="gray">
          {label}
        </Text>
        <Text isBold>{value}</Text>
      </View>
    </View>
  );
}
