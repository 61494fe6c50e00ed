import { isMatchOpen } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Divider, Heading, ListRow } from '@/components';
import { useMatches } from '@/hooks/useMatches';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { buildMatchBadge, MATCH_APPEARANCES } from './matchStatus';

const MIN_VISIBLE_COUNT = 3;

export function CardMatches({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMatches();
  const [isExpanded, setIsExpanded] = useState(false);
  useRefetchOnFocus(query);

  const matches = (query.data ?? []).filter(({ cardId }) => cardId === card.id);
  if (matches.length === 0) return null;
  const visibleMatches = matches.filter(
    (match, index) => isExpanded || index < MIN_VISIBLE_COUNT || isMatchOpen(match),
  );

  return (
    <Card spacing="rows" className="pt-5">
      <Heading title={t('matches.sectionTitle')} />
      {visibleMatches.map((match, index) => (
        <View key={match.id}>
          {index > 0 && <Divider />}
          <ListRow
            {...MATCH_APPEARANCES[match.status]}
            title={match.center.name}
            description={t(`serviceTypes.${match.serviceType}`)}
            onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
          >
            <Badge {...buildMatchBadge(match)} />
          </ListRow>
        </View>
      ))}
      {visibleMatches.length < matches.length && (
        <Button variant="text" label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
