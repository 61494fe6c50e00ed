import { DETAILED_TEST_AREAS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading, ProgressBar, Text } from '@/components';

export function AreaScores({ areaScores }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading title={t('testResult.areaScores')} description={t('testResult.areaScoresHint')} />
      {DETAILED_TEST_AREAS.map(({ id }) => {
        const name = t(`testAreas.${id}.name`);
        return (
          <View key={id} className="gap-1">
            <View aria-hidden className="flex-row justify-between gap-3">
              <Text className="flex-1">{name}</Text>
              <Text isBold>{Math.round(areaScores[id])}</Text>
            </View>
            <ProgressBar label={name} fraction={areaScores[id] / 100} />
          </View>
        );
      })}
      <Text variant="secondary" color="gray">
        {t('testResult.areaScoresNote')}
      </Text>
    </Card>
  );
}
