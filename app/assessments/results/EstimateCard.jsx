import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { useRecipientName } from '../useRecipientName';
import { EstimateScale } from './EstimateScale';
import { describeEstimate, formatEstimate, formatTotal } from './estimateText';

const ESTIMATES_WITHOUT_GRADE = ['none', 'unlikely'];

/** Large text omits the scale, which would wrap and push the estimate notice out of view. */
export function EstimateCard({ result }) {
  const { t } = useTranslation();
  const name = useRecipientName(result.cardId);
  const isStacked = useIsStackedLayout();
  const isLongHeadline =
    result.requiresDementiaDiagnosis || ESTIMATES_WITHOUT_GRADE.includes(result.estimate);

  return (
    <Card>
      <View>
        <Text color="gray" className="text-center">
          {name ? t('testResult.captionNamed', { name }) : t('testResult.caption')}
        </Text>
        <Text
          variant={isLongHeadline ? 'title' : 'display'}
          role="heading"
          color="purple"
          className="text-center"
        >
          {formatEstimate(t, result)}
        </Text>
        <Text isBold className="text-center">
          {formatTotal(t, result)}
        </Text>
      </View>
      {!isStacked && <EstimateScale result={result} />}
      <Text variant="secondary" color="gray" className="text-center">
        {describeEstimate(t, result)}
      </Text>
    </Card>
  );
}
