import { getSeoulDate } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@/components';
import { formatDate } from '@/locales/format';
import { COVER_ART } from './coverArt';

export function ArticleByline({ article: { category, publishedAt } }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge tone={COVER_ART[category].tone} label={t(`content.categories.${category}`)} />
      {publishedAt ? (
        <Text variant="caption" color="gray">
          {formatDate(getSeoulDate(publishedAt))}
        </Text>
      ) : (
        <Badge tone="gray" icon="eye-off" label={t('publishing.unpublished')} />
      )}
    </View>
  );
}
