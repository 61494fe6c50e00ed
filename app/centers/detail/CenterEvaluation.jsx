import { CENTER_RATINGS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, DetailRow, Heading, Text } from '@/components';
import { formatDate } from '@/locales/format';

function RatingScale({ rating }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {CENTER_RATINGS.map((option) => (
        <View
          key={option}
          className={`flex-1 items-center rounded-xl py-2 ${option === rating ? 'bg-blue-700' : 'bg-gray-100'}`}
        >
          <Text isBold color={option === rating ? 'white' : 'gray'}>
            {option}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function CenterEvaluation({ evaluations }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading
        title={t('centers.evaluation.title')}
        description={
          evaluations.length > 0
            ? t('centers.evaluation.description')
            : t('centers.evaluation.none')
        }
      />
      {evaluations.map(({ type, rating, score, evaluatedOn }) => (
        <View key={type} className="gap-2">
          <DetailRow
            label={t(`serviceTypes.${type}`)}
            value={t(`centers.evaluation.ratings.${rating}`)}
          />
          <RatingScale rating={rating} />
          <Text variant="secondary" color="gray">
            {t(score === null ? 'centers.evaluation.date' : 'centers.evaluation.scoreAndDate', {
              score,
              date: formatDate(evaluatedOn),
            })}
          </Text>
        </View>
      ))}
    </Card>
  );
}
