import { useTranslation } from 'react-i18next';
import { Card, ListScreen, Notice } from '@/components';
import { NoResultsState } from './NoResultsState';
import { PastResultRow } from './PastResultRow';
import { usePastResults } from './usePastResults';

export function TestHistoryScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t('tests.pastResults')}
      query={usePastResults()}
      header={<Notice message={t('tests.estimatesOnly')} />}
      emptyState={<NoResultsState />}
      renderItem={(result) => (
        <Card spacing="rows">
          <PastResultRow result={result} />
        </Card>
      )}
    />
  );
}
