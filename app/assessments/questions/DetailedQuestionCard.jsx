import { View } from 'react-native';
import { Card, Divider, Heading, IconCircle, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

/** Large text omits the area and the official label, so that the options stay in view. */
export function DetailedQuestionCard({ question }) {
  const { section, officialLabel, text, hint } = question;

  if (useIsStackedLayout()) {
    return (
      <View className="gap-1">
        <Text variant="caption" isBold color="purple">
          {section.description}
        </Text>
        <Heading title={text} description={hint} />
      </View>
    );
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon={section.icon} tone={section.tone} size={48} />
        <View className="flex-1">
          <Text isBold>{section.title}</Text>
          <Text variant="secondary" color="gray">
            {section.description}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="gap-1">
        <Text variant="secondary" isBold color="purple">
          {officialLabel}
        </Text>
        <Heading variant="question" title={text} description={hint} />
      </View>
    </Card>
  );
}
