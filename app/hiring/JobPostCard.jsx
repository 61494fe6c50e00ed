import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '@/components';
import { buildServiceOption, FactLine, formatWeekdays } from '../shared';
import { formatPay, formatShift } from './labels';

/** `badges` hold the props of the Badges that follow the service type's. */
export function JobPostCard({ post, badges = [], showsCenter = false, onPress }) {
  return (
    <Card spacing="compact" onPress={onPress}>
      <View className="flex-row flex-wrap gap-2">
        {[buildServiceOption(post.serviceType), ...badges].map(({ label, icon, tone }) => (
          <Badge key={label} label={label} icon={icon} tone={tone} />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="heading">{post.title}</Text>
          <Text variant="heading" color="purple">
            {formatPay(post)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={20} color="gray" />
      </View>
      <FactLine icon="calendar-outline" text={formatWeekdays(post.weekdays)} />
      <FactLine icon="time-outline" text={formatShift(post)} />
      <FactLine icon="location-outline" text={post.areaName} />
      {showsCenter && <FactLine icon="business-outline" text={post.center.name} />}
    </Card>
  );
}
