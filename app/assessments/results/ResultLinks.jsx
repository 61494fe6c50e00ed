import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components';

/** The screens that build on a detailed result. */
export function ResultLinks({ result }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: resultId, cardId, estimate } = result;

  return (
    <RowGroup>
      <ListRow
        icon="print"
        tone="blue"
        title={t('testSummary.title')}
        description={t('testSummary.linkDescription')}
        onPress={() => navigation.navigate('TestSummary', { resultId })}
      />
      {estimate !== 'none' && (
        <ListRow
          icon="calculator"
          tone="amber"
          title={t('testResult.costTitle')}
          description={t('testResult.costDescription')}
          onPress={() => navigation.navigate('CostCalculator', { cardId, grade: estimate })}
        />
      )}
    </RowGroup>
  );
}
