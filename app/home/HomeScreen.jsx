import { useTranslation } from 'react-i18next';
import { ListRow, QueryState, RowGroup, Screen } from '@/components';
import { useApplications } from '@/hooks/useApplications';
import { useCards, useSelectedCard } from '@/hooks/useCards';
import { queryClient } from '@/services/queryClient';
import { NoCardState } from '../cards/NoCardState';
import { RejectedWrites } from '../sync/RejectedWrites';
import { CardStrip } from './CardStrip';
import { Shortcuts } from './Shortcuts';

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const cardsQuery = useCards();
  const cardId = useSelectedCard().card?.id;
  const hasApplications = useApplications().data?.length > 0;

  return (
    <Screen title={t('common.appName')} onRefresh={() => queryClient.invalidateQueries()}>
      <RejectedWrites />
      <QueryState query={cardsQuery} skeletonCardCount={1}>
        {(cards) =>
          cards.length > 0 ? (
            <CardStrip cards={cards} />
          ) : (
            <NoCardState title={t('home.emptyTitle')} description={t('home.emptyDescription')} />
          )
        }
      </QueryState>
      <Shortcuts cardId={cardId} />
      <RowGroup>
        <ListRow
          icon="mic"
          tone="rose"
          title={t('home.voiceTitle')}
          description={t('home.voiceDescription')}
          onPress={() => navigation.navigate('VoiceCheck', { cardId })}
        />
        {hasApplications && (
          <ListRow
            icon="documents"
            tone="blue"
            title={t('home.applicationsTitle')}
            description={t('home.applicationsDescription')}
            onPress={() => navigation.navigate('ApplicationHistory')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
