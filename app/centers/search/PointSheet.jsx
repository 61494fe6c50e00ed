import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListRow, QueryState, Sheet } from '@/components';
import { formatServiceTypes } from '@/locales/format';
import { CenterBadges } from '../CenterBadges';
import { useCenterSearch } from './useCenterSearch';

/** Lists the results of `search` that are at the point of `pin`. */
export function PointSheet({ search, pin, onSelect, onClose }) {
  const { t } = useTranslation();
  const query = useCenterSearch({ ...search, lat: pin.lat, lng: pin.lng, radiusKm: 0 });

  return (
    <Sheet isVisible title={pin.area} onClose={onClose}>
      <QueryState query={query} skeletonCardCount={1}>
        {(centers) => (
          <View>
            {centers.map((center) => (
              <ListRow
                key={center.id}
                title={center.name}
                description={formatServiceTypes(center.types)}
                onPress={() => onSelect(center.id)}
              >
                <CenterBadges center={center} />
              </ListRow>
            ))}
          </View>
        )}
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Sheet>
  );
}
