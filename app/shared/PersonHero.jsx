import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';

export function PersonHero({ name, description, children }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  return (
    <Card isHero>
      {children}
      <View className="flex-row items-center gap-3">
        {!isStacked && <Avatar name={name} isOnPrimary />}
        <View className="flex-1">
          <Text variant="question" color="white" role="heading">
            {t('common.personName', { name })}
          </Text>
          <Text variant="secondary" color="white">
            {description}
          </Text>
        </View>
      </View>
    </Card>
  );
}
