import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorNotice } from '../ErrorNotice';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { QueryState } from '../states/QueryState';

export function AddressCandidates({ query, getTitle, onSelect }) {
  const { t } = useTranslation();
  const queryErrorCode = query.error?.fieldErrors?.query;
  if (queryErrorCode) return <ErrorNotice error={{ code: queryErrorCode }} />;

  return (
    <QueryState query={query} skeletonCardCount={1}>
      {({ items }) => (
        <View>
          {items.length === 0 && (
            <Notice
              tone="amber"
              title={t('address.noResults')}
              message={t('errors.address_not_found')}
            />
          )}
          {items.map((candidate) => (
            <ListRow
              key={`${candidate.address}:${candidate.neighborhood}`}
              icon="location"
              title={getTitle(candidate)}
              description={candidate.neighborhood ? null : t('address.neighborhoodNext')}
              onPress={() => onSelect(candidate)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}
