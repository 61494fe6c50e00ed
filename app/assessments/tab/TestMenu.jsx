import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, IconCircle, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { TESTS_BY_KIND } from '../testCatalog';

export function TestMenu({ cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const widthClassName = useIsStackedLayout() ? 'w-full' : 'w-2/5 grow';

  return (
    <View className="flex-row flex-wrap gap-3">
      {Object.entries(TESTS_BY_KIND).map(([kind, { icon, tone, routeName }]) => (
        <Card
          key={kind}
          spacing="none"
          className={`gap-3 p-4 ${widthClassName}`}
          onPress={() => navigation.navigate(routeName, { cardId })}
        >
          <View className="flex-row flex-wrap items-center justify-between gap-1">
            <IconCircle icon={icon} tone={tone} />
            <Badge tone="gray" label={t(`tests.${kind}.duration`)} />
          </View>
          <View className="gap-0.5">
            <Text isBold>{t(`tests.${kind}.title`)}</Text>
            <Text variant="secondary" color="gray">
              {t(`tests.${kind}.description`)}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}
