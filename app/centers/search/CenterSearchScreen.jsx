import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ListScreen, Text } from '@/components';
import { shadows } from '@/constants/theme';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useCards } from '@/hooks/useCards';
import { NameSearchField, useNameSearch } from '../../shared';
import { CenterListItem } from './CenterListItem';
import { NoCentersState, NoOriginState, NoResultsState } from './emptyStates';
import { NO_FILTERS } from './filters';
import { LocationNotice } from './LocationNotice';
import { SearchFilters } from './SearchFilters';
import { SearchMap } from './SearchMap';
import { useCenterPoints, useCenterSearch } from './useCenterSearch';
import { useSearchOrigin } from './useSearchOrigin';

function MapButtons({ onExpand, onLocate }) {
  const { t } = useTranslation();
  const style = { boxShadow: shadows.floating };
  return (
    <View className="absolute right-3 top-3 gap-2">
      <IconButton icon="expand" style={style} label={t('centers.map.expand')} onPress={onExpand} />
      <IconButton
        icon="locate"
        style={style}
        label={t('centers.origin.locate')}
        onPress={onLocate}
      />
    </View>
  );
}

function ResultsHeading({ pointsQuery: { data, isPlaceholderData } }) {
  const { t } = useTranslation();
  const count = data?.items.reduce((sum, point) => sum + point.centerCount, 0);
  return (
    <Text isBold role="heading">
      {data?.isComplete && !isPlaceholderData
        ? t('centers.resultCount', { count })
        : t('centers.nearestFirst')}
    </Text>
  );
}

export function CenterSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { map } = useAdapters();
  const cardsQuery = useCards();
  const origin = useSearchOrigin();
  const [filters, setFilters] = useState(NO_FILTERS);
  const { name, clearName, fieldProps } = useNameSearch();
  const search = { ...filters, name, ...(origin.point ?? { radiusKm: null }) };
  const centersQuery = useCenterSearch(search);
  const pointsQuery = useCenterPoints(search);

  const cardId = origin.card?.id;
  const openCenter = (centerId) => navigation.navigate('CenterDetail', { centerId, cardId });
  const changeFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));

  function refetchResults(options) {
    if (origin.point) pointsQuery.refetch(options);
    return centersQuery.refetch(options);
  }

  function clearSearch() {
    setFilters(NO_FILTERS);
    clearName();
  }

  const isFiltered = name || Object.values(filters).some(Boolean);
  const noResultsState = isFiltered ? (
    <NoResultsState
      radiusKm={search.radiusKm}
      onChangeRadius={(radiusKm) => changeFilters({ radiusKm })}
      onClear={clearSearch}
    />
  ) : (
    <NoCentersState />
  );
  // Until there is something to search by, the screen shows the state of the cards.
  const listProps = centersQuery.isEnabled
    ? {
        query: { ...centersQuery, refetch: refetchResults },
        emptyState: noResultsState,
      }
    : {
        query: { ...cardsQuery, data: cardsQuery.data && [] },
        emptyState: <NoOriginState origin={origin} />,
      };
  // Without results, the map would push the next step off the screen.
  const expectsResults = origin.point && (centersQuery.isLoading || centersQuery.data?.length > 0);

  const header = (
    <>
      <NameSearchField {...fieldProps} />
      {centersQuery.isEnabled && (
        <SearchFilters origin={origin} filters={filters} onChange={changeFilters} />
      )}
      <LocationNotice origin={origin} />
      {expectsResults && map.isAvailable && (
        <SearchMap className="h-52" search={search} onOpenCenter={openCenter}>
          <MapButtons
            onExpand={() => navigation.navigate('CenterMap', { search, cardId })}
            onLocate={origin.locateDevice}
          />
        </SearchMap>
      )}
      {expectsResults && <ResultsHeading pointsQuery={pointsQuery} />}
    </>
  );

  return (
    <ListScreen
      title={t('centers.title')}
      header={header}
      renderItem={(center) => (
        <CenterListItem center={center} onPress={() => openCenter(center.id)} />
      )}
      {...listProps}
    />
  );
}
