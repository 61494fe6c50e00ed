import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconCircle, Text } from '@/components';

/** One card for each of `topics`, with the messages at `<section>.topics.<name>`. */
export function TopicCards({ section, topics }) {
  const { t } = useTranslation();
  return topics.map(({ name, icon, tone }) => (
    <Card key={name} spacing="compact">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} size={44} />
        <Text isBold role="heading" className="flex-1">
          {t(`${section}.topics.${name}.title`)}
        </Text>
      </View>
      <Text variant="secondary" color="gray">
        {t(`${section}.topics.${name}.body`)}
      </Text>
    </Card>
  ));
}
