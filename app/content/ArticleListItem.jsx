import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { ArticleByline } from './ArticleByline';
import { Cover } from './Cover';

export function ArticleListItem({ article, isFeatured = false, onPress }) {
  const isStacked = useIsStackedLayout();

  if (isFeatured) {
    return (
      <Card onPress={onPress}>
        <Cover category={article.category} />
        <View className="gap-2">
          <ArticleByline article={article} />
          <Text variant="heading">{article.title}</Text>
          <Text variant="secondary" color="gray" numberOfLines={3}>
            {article.summary}
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <Card className="flex-row items-center" onPress={onPress}>
      {!isStacked && <Cover category={article.category} isThumbnail />}
      <View className="flex-1 gap-1.5">
        <ArticleByline article={article} />
        <Text isBold>{article.title}</Text>
      </View>
    </Card>
  );
}
