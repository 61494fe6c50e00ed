import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Notice, QueryState, Screen } from '@/components';
import { SearchMap } from './SearchMap';
import { useCenterPoints } from './useCenterSearch';

export function CenterMapScreen({ navigation, route }) {
  const { search, cardId } = route.params;
  const { t } = useTranslation();
  const pointsQuery = useCenterPoints(search);

  return (
    <Screen title={t('centers.map.title')}>
      <QueryState query={pointsQuery}>
        {() => (
          <>
            <SearchMap
              isInteractive
              className="min-h-80 grow"
              search={search}
              onOpenCenter={(centerId) => navigation.navigate('CenterDetail', { centerId, cardId })}
            />
            <View className="flex-row flex-wrap gap-2 rounded-2xl bg-white p-3">
              <Badge tone="blue" icon="ellipse" label={t('centers.map.origin')} />
              <Badge tone="purple" icon="location" label={t('centers.map.partners')} />
              <Badge tone="teal" icon="location" label={t('centers.map.others')} />
            </View>
            <Notice message={t('centers.map.hint')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
