import { MATCH_GROUPS } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, FilterChips, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { listPartnerMatches } from '@/services/matchService';
import { PartnerGate } from '../partners/PartnerGate';
import { PushPrompt } from '../push/PushPrompt';
import { RequestCard } from './RequestCard';
import { useMatchResponse } from './useMatchResponse';

// These queries are not persisted, so that a family's data leaves the phone when its access ends.
function buildQueryOptions(group) {
  return {
    queryKey: ['matches', 'center', 'groups', group],
    fetchPage: (cursor) => listPartnerMatches({ group, cursor }),
  };
}

function RequestList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [group, setGroup] = useState('new');
  const query = usePagedQuery(buildQueryOptions(group));
  const newCountQuery = usePagedQuery({
    ...buildQueryOptions('new'),
    select: ({ pages }) => pages[0].newCount,
  });
  useRefetchOnFocus(newCountQuery);
  const newCount = newCountQuery.data;
  const openRequest = ({ id }) => navigation.navigate('RequestDetail', { matchId: id });
  const { confirmResponse, sheetProps } = useMatchResponse({ onAccepted: openRequest });

  const options = MATCH_GROUPS.map((value) => {
    const label = t(`requests.groups.${value}.label`);
    return { value, label: value === 'new' && newCount > 0 ? `${label} ${newCount}` : label };
  });
  const emptyAction =
    group === 'new'
      ? {
          label: t('requests.improveProfile'),
          onPress: () => navigation.navigate('CenterProfileTab'),
        }
      : { label: t('requests.showNew'), onPress: () => setGroup('new') };

  return (
    <>
      <ListScreen
        title={t('requests.title')}
        query={query}
        header={
          <>
            <PushPrompt reason="request" />
            <FilterChips
              label={t('requests.title')}
              options={options}
              value={group}
              onChange={setGroup}
            />
          </>
        }
        renderItem={(match) => (
          <RequestCard
            match={match}
            onOpen={() => openRequest(match)}
            onRespond={(action) => confirmResponse(match, action)}
          />
        )}
        emptyState={
          <EmptyState
            title={t(`requests.groups.${group}.emptyTitle`)}
            description={t(`requests.groups.${group}.emptyDescription`)}
            action={{ variant: 'secondary', ...emptyAction }}
          />
        }
      />
      <ConfirmSheet {...sheetProps} />
    </>
  );
}

export function RequestsScreen() {
  const { t } = useTranslation();
  return (
    <PartnerGate title={t('requests.title')}>
      <RequestList />
    </PartnerGate>
  );
}
