import { isMatchOpen } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, RowGroup, StatusCard } from '@/components';
import { useSelectedCard } from '@/hooks/useCards';
import { useMatch } from '@/hooks/useMatches';
import { changeMatchStatus } from '@/services/matchService';
import { CallButton, RecordScreen, useConfirmation } from '../shared';
import { getTabRoute } from '../navigation/tabRoute';
import { PushPrompt } from '../push/PushPrompt';
import { MATCH_APPEARANCES } from './matchStatus';
import { RequestFacts } from './RequestFacts';

function MatchStatusCard({ match }) {
  const { t } = useTranslation();
  const stateName = match.cancelledBy === 'center' ? 'ended' : match.status;
  return (
    <StatusCard
      {...MATCH_APPEARANCES[match.status]}
      title={t(`matches.states.${stateName}.title`)}
      description={t(`matches.states.${stateName}.description`)}
    />
  );
}

export function MatchDetailScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const query = useMatch(matchId);
  const { selectCard } = useSelectedCard();
  const { confirmAction, sheetProps } = useConfirmation();

  function confirmCancellation() {
    const sendRequest = () => changeMatchStatus(matchId, 'cancel');
    confirmAction({ textKey: 'matches.cancel', isDestructive: true, sendRequest });
  }

  function openCenterSearch() {
    selectCard(query.data.cardId);
    navigation.navigate(...getTabRoute('CentersTab'));
  }

  const renderFooter = (match) =>
    isMatchOpen(match) ? (
      <CallButton phone={match.center.phone} label={t('matches.callCenter')} />
    ) : (
      <Button icon="search" label={t('matches.findOtherCenters')} onPress={openCenterSearch} />
    );

  return (
    <RecordScreen
      title={t('matches.detailTitle')}
      query={query}
      sheetProps={sheetProps}
      renderFooter={renderFooter}
    >
      {(match) => (
        <>
          <MatchStatusCard match={match} />
          {match.status === 'requested' && <PushPrompt reason="match" />}
          <RowGroup>
            <ListRow
              icon="business"
              title={match.center.name}
              description={t('matches.forRecipient', { name: match.recipient.name })}
              onPress={() =>
                navigation.navigate('CenterDetail', {
                  centerId: match.centerId,
                  cardId: match.cardId,
                })
              }
            />
          </RowGroup>
          <RequestFacts match={match} />
          <Notice
            icon="lock-closed-outline"
            message={t(`matches.disclosure.${isMatchOpen(match) ? match.status : 'closed'}`)}
          />
          {isMatchOpen(match) && (
            <Button
              variant="destructiveText"
              label={t('matches.cancel.action')}
              onPress={confirmCancellation}
            />
          )}
        </>
      )}
    </RecordScreen>
  );
}
