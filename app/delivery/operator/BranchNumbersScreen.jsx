import { formatPhone, removeSeparators } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, FilterChips, ListRow, ListScreen, TextField } from '@/components';
import { RouteBadges } from './RouteBadges';
import { useBranchRoutes } from './useBranchRoutes';

const PREDICATES_BY_FILTER = {
  all: () => true,
  unconfirmed: ({ isConfirmed }) => !isConfirmed,
  confirmed: ({ isConfirmed }) => isConfirmed,
};

function matchesSearch({ districtName, branchName, faxNumber }, searchText) {
  const routeText = removeSeparators(districtName + branchName + faxNumber);
  return searchText.split(/\s+/).every((term) => routeText.includes(removeSeparators(term)));
}

export function BranchNumbersScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState('all');
  const routesQuery = useBranchRoutes((routes) =>
    routes.filter(PREDICATES_BY_FILTER[filter]).filter((route) => matchesSearch(route, searchText)),
  );

  function clearFilters() {
    setSearchText('');
    setFilter('all');
  }

  const header = (
    <>
      <TextField
        icon="search"
        returnKeyType="search"
        accessibilityLabel={t('branchNumbers.search')}
        placeholder={t('branchNumbers.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <FilterChips
        label={t('branchNumbers.filterLabel')}
        options={Object.keys(PREDICATES_BY_FILTER).map((value) => ({
          value,
          label: t(`branchNumbers.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );

  return (
    <ListScreen
      title={t('operatorData.branches.title')}
      query={routesQuery}
      header={header}
      getItemKey={({ regionCode }) => regionCode}
      renderItem={(route) => (
        <Card spacing="rows">
          <ListRow
            title={route.districtName}
            description={`${formatPhone(route.faxNumber)} · ${route.branchName}`}
            onPress={() =>
              navigation.navigate('BranchNumberEditor', { regionCode: route.regionCode })
            }
          >
            <RouteBadges branchRoute={route} />
          </ListRow>
        </Card>
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('branchNumbers.emptyTitle')}
          description={t('branchNumbers.emptyDescription')}
          action={{
            variant: 'secondary',
            label: t('branchNumbers.showAll'),
            onPress: clearFilters,
          }}
        />
      }
    />
  );
}
