import { useTranslation } from 'react-i18next';
import { Chip, ListRow, Notice, QueryState, RowGroup, Screen } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useCard } from '@/hooks/useCards';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { queryClient } from '@/services/queryClient';
import { CardApplications } from '../applications/CardApplications';
import { CardTestResults } from '../assessments/CardTestResults';
import { CardMatches } from '../matches/CardMatches';
import { RejectedWrites } from '../sync/RejectedWrites';
import { CardVoiceResult } from '../voice/CardVoiceResult';
import { CardFacts } from './CardFacts';
import { CardHero } from './CardHero';
import { useSuggestions } from './useSuggestions';

const LATE_RENEWAL_KINDS = ['renewLate', 'resumeLateRenewal'];

/** The suggestions after the first, which CardHero shows. */
function OtherSuggestions({ card }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const suggestions = useSuggestions(card);
  if (suggestions.length === 1) return null;

  return (
    <RowGroup>
      {suggestions.some(({ kind }) => LATE_RENEWAL_KINDS.includes(kind)) && (
        <ListRow
          icon="call"
          tone="rose"
          title={t('common.callInsurer')}
          description={INSURER_PHONE}
          onPress={() => callPhone(INSURER_PHONE)}
        />
      )}
      {suggestions.slice(1).map(({ id, icon, tone, actionLabel, description, onPress }) => (
        <ListRow
          key={id}
          icon={icon}
          tone={tone}
          title={actionLabel}
          description={description}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}

export function CardDetailScreen({ navigation, route }) {
  const { cardId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cardQuery = useCard(cardId);
  const editChip = (
    <Chip
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigation.navigate('CardEditor', { cardId })}
    />
  );

  return (
    <Screen
      title={t('cards.detailTitle')}
      headerAction={cardQuery.data && editChip}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      <QueryState query={cardQuery}>
        {(card) => (
          <>
            <RejectedWrites />
            <CardHero card={card} />
            {!isOnline && card.syncStatus === 'pending' && (
              <Notice icon="phone-portrait-outline" message={t('sync.pending')} />
            )}
            <OtherSuggestions card={card} />
            <CardApplications card={card} />
            <CardTestResults card={card} />
            <CardVoiceResult card={card} />
            <CardMatches card={card} />
            <CardFacts card={card} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
