import { GRADE_THRESHOLDS, QUICK_TEST_BANDS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';

function listQuickSegments(t) {
  return QUICK_TEST_BANDS.map(({ id, minTotal, maxTotal }) => ({
    estimate: id,
    label: t(`quickTest.bands.${id}.scaleLabel`),
    range: t('testResult.scale.between', { minTotal, maxTotal }),
  }));
}

function listGradeSegments(t, estimate) {
  const thresholds = [...GRADE_THRESHOLDS].reverse();
  const lowestEstimate = estimate === 'cognitive' ? 'cognitive' : 'none';
  return [
    {
      estimate: lowestEstimate,
      label: t(`testResult.scale.${lowestEstimate}`),
      range: t('testResult.scale.below', thresholds[0]),
    },
    ...thresholds.map(({ grade, minTotal }) => ({
      estimate: grade,
      label: grade,
      range: t('testResult.scale.from', { minTotal }),
    })),
  ];
}

/** Every possible estimate with its range of totals, from the least need to the most. */
export function EstimateScale({ result }) {
  const { t } = useTranslation();
  const segments =
    result.kind === 'quick' ? listQuickSegments(t) : listGradeSegments(t, result.estimate);

  return (
    <View aria-hidden className="flex-row flex-wrap gap-1">
      {segments.map(({ estimate, label, range }) => {
        const isCurrent = estimate === result.estimate;
        return (
          <View key={estimate} className="grow gap-1">
            <View
              className={`rounded-xl px-1.5 py-2 ${isCurrent ? 'bg-purple-600' : 'bg-gray-100'}`}
            >
              <Text
                variant="caption"
                isBold
                color={isCurrent ? 'white' : 'gray'}
                className="text-center"
              >
                {label}
              </Text>
            </View>
            <Text
              variant="caption"
              isBold={isCurrent}
              color={isCurrent ? 'purple' : 'gray'}
              className="text-center"
            >
              {range}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
