import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Notice, StatusCard } from '@/components';
import { useMatch } from '@/hooks/useMatches';
import { CallButton, FactRow, PersonHero, RecordScreen, ResponseButtons } from '../shared';
import { buildMatchBadge, MATCH_APPEARANCES } from './matchStatus';
import { RequestFacts } from './RequestFacts';
import { useMatchResponse } from './useMatchResponse';

function Recipient({ match }) {
  const { t } = useTranslation();
  const { name, grade, area, address, phone } = match.recipient;
  return (
    <>
      <PersonHero name={name} description={`${t(`grades.${grade}`)} · ${area}`}>
        <Badge {...buildMatchBadge(match)} />
      </PersonHero>
      {match.status === 'accepted' && (
        <Card>
          <FactRow icon="location" tone="green" label={t('requests.address')} value={address} />
          <FactRow icon="call" tone="blue" label={t('requests.phone')} value={formatPhone(phone)} />
        </Card>
      )}
    </>
  );
}

export function RequestDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useMatch(route.params.matchId);
  const { confirmResponse, sheetProps } = useMatchResponse();

  const renderFooter = (match) =>
    match.status === 'requested' ? (
      <ResponseButtons onRespond={(action) => confirmResponse(match, action)} />
    ) : (
      match.recipient && (
        <CallButton phone={match.recipient.phone} label={t('requests.callFamily')} />
      )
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
          {match.recipient ? (
            <Recipient match={match} />
          ) : (
            <StatusCard
              {...MATCH_APPEARANCES[match.status]}
              title={t(`requests.closedTitles.${match.status}`)}
              description={t('requests.closedDescription')}
            />
          )}
          <RequestFacts match={match} />
          {match.recipient && (
            <Notice icon="lock-closed-outline" message={t(`requests.disclosure.${match.status}`)} />
          )}
        </>
      )}
    </RecordScreen>
  );
}
