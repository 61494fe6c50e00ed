import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CardSwitcher, Heading, QueryState, RowGroup, Screen } from '@/components';
import { useAccountStore } from '@/hooks/useAccountStore';
import { useSelectedCard } from '@/hooks/useCards';
import { testProgressStore } from '@/stores/testProgressStore';
import { NoResultsState } from '../results/NoResultsState';
import { PastResultRow } from '../results/PastResultRow';
import { usePastResults } from '../results/usePastResults';
import { TestMenu } from './TestMenu';
import { UnfinishedTestCard } from './UnfinishedTestCard';

const RECENT_RESULT_COUNT = 4;

export function TestsScreen({ navigation }) {
  const { t } = useTranslation();
  const { card, selectCard } = useSelectedCard();
  const unfinishedTests = useAccountStore(testProgressStore, (state) => state.tests);
  const resultsQuery = usePastResults();

  return (
    <Screen title={t('tabs.TestsTab')} onRefresh={resultsQuery.refetch}>
      {unfinishedTests.map((test) => (
        <UnfinishedTestCard key={`${test.kind}:${test.cardId}`} test={test} />
      ))}
      {card && <CardSwitcher cardId={card.id} onChange={selectCard} />}
      <TestMenu cardId={card?.id} />
      <View className="pt-3">
        <Heading title={t('tests.pastResults')} description={t('tests.estimatesOnly')} />
      </View>
      <QueryState query={resultsQuery} skeletonCardCount={1}>
        {(results) =>
          results.length === 0 ? (
            <NoResultsState />
          ) : (
            <RowGroup>
              {results.slice(0, RECENT_RESULT_COUNT).map((result) => (
                <PastResultRow key={result.id} result={result} />
              ))}
              {results.length > RECENT_RESULT_COUNT && (
                <Button
                  variant="text"
                  label={t('tests.seeAllResults')}
                  onPress={() => navigation.navigate('TestHistory')}
                />
              )}
            </RowGroup>
          )
        }
      </QueryState>
    </Screen>
  );
}
