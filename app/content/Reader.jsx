import { parseArticleBody } from '@naranhi/domain';
import { View } from 'react-native';
import { Card, Divider, Text } from '@/components';
import { Cover } from './Cover';

function Block({ type, marker, text }) {
  if (type === 'heading')
    return (
      <Text variant="heading" color="purple" role="heading" className="pt-2">
        {text}
      </Text>
    );
  if (type === 'paragraph') return <Text>{text}</Text>;
  return (
    <View className="flex-row gap-2">
      <Text isBold color="purple">
        {marker}
      </Text>
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

/** The full text of an article or an event. `children` go between the title and the body. */
export function Reader({ category, title, body, children }) {
  return (
    <Card>
      <Cover category={category} />
      <Text variant="question" role="heading">
        {title}
      </Text>
      {children}
      <Divider />
      <View className="gap-3">
        {parseArticleBody(body).map((block, index) => (
          <Block key={index} {...block} />
        ))}
      </View>
    </Card>
  );
}
