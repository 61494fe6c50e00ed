import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChipRow, EmptyState, Heading, ListRow, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { searchCenters } from '@/services/centerService';
import { AreaChip, NameSearchField, useNameSearch } from '../shared';

const EMPTY_PAGE = { items: [], nextCursor: null };

export function ClaimSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, fieldProps } = useNameSearch();
  const [regionCode, setRegionCode] = useState(null);
  const query = usePagedQuery({
    queryKey: ['centers', 'byName', name, regionCode],
    fetchPage: (cursor) => (name ? searchCenters({ name, regionCode, cursor }) : EMPTY_PAGE),
  });
  const emptyStateName = name ? 'noResults' : 'noQuery';

  return (
    <ListScreen
      title={t('claims.findCenter')}
      query={query}
      header={
        <>
          <Heading variant="question" title={t('claims.searchQuestion')} />
          <NameSearchField {...fieldProps} />
          <ChipRow>
            <AreaChip value={regionCode} onChange={setRegionCode} />
          </ChipRow>
        </>
      }
      renderItem={(center) => (
        <Card spacing="rows">
          <ListRow
            icon="business"
            title={center.name}
            description={center.address}
            onPress={() => navigation.navigate('CenterClaim', { centerId: center.id })}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          illustration="search"
          title={t(`claims.${emptyStateName}.title`)}
          description={t(`claims.${emptyStateName}.description`)}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('claims.registerCenter')}
          onPress={() => navigation.navigate('CenterRegistration', { name })}
        />
      }
    />
  );
}
