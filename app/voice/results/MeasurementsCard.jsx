import {
  compareWithVoiceReference,
  getPauseBand,
  isSlowReading,
  VOICE_METHOD,
  VOICE_REFERENCE_RANGES,
} from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Divider, Heading, Notice, Text } from '@/components';
import { formatMeasurement } from './formatMeasurement';
import { RangeBar } from './RangeBar';

const AXIS_MAXIMUMS = { meanPauseSeconds: 2.2, pauseRatio: 0.7, syllablesPerSecond: 7 };

function Measurement({ name, value, range, verdict, isFlagged, caption }) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text isBold className="grow">
          {t(`voice.measurements.${name}.label`)}
        </Text>
        <Text>{value === null ? t('voice.skipped') : formatMeasurement(t, name, value)}</Text>
      </View>
      {range && <RangeBar value={value} range={range} axisMaximum={AXIS_MAXIMUMS[name]} />}
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="secondary" color="gray">
          {caption}
        </Text>
        {verdict && (
          <Badge
            tone={isFlagged ? 'amber' : 'green'}
            label={t(`voice.measurements.${name}.${verdict}`)}
          />
        )}
      </View>
    </View>
  );
}

function PauseMeasurement({ name, value }) {
  const { t } = useTranslation();
  const range = VOICE_REFERENCE_RANGES[name];
  const [minimum, maximum] = range.map((limit) => formatMeasurement(t, name, limit));
  const verdict = compareWithVoiceReference(name, value);
  return (
    <Measurement
      name={name}
      value={value}
      range={range}
      verdict={verdict}
      isFlagged={verdict === 'above'}
      caption={t('voice.measurements.range', { minimum, maximum })}
    />
  );
}

function ReadingMeasurement({ measurements, language }) {
  const { t } = useTranslation();
  const name = 'syllablesPerSecond';
  const value = measurements[name];
  if (value === null || language !== 'ko') {
    return <Measurement name={name} value={value} caption={t('voice.measurements.unused')} />;
  }

  const minimum = VOICE_METHOD.minKoreanSyllablesPerSecond;
  const isSlow = isSlowReading(measurements, language);
  return (
    <Measurement
      name={name}
      value={value}
      range={[minimum, Infinity]}
      verdict={isSlow ? 'below' : 'within'}
      isFlagged={isSlow}
      caption={t('voice.measurements.readingThreshold', { minimum })}
    />
  );
}

/** True if the pauses raise the band although neither measurement is above its range. */
function needsCombinationNote(measurements) {
  const isAnyAboveRange = Object.keys(VOICE_REFERENCE_RANGES).some(
    (name) => compareWithVoiceReference(name, measurements[name]) === 'above',
  );
  return !isAnyAboveRange && getPauseBand(measurements) !== 'low';
}

export function MeasurementsCard({ measurements, language }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Heading
        title={t('voice.measurements.title')}
        description={t('voice.measurements.description')}
      />
      <PauseMeasurement name="meanPauseSeconds" value={measurements.meanPauseSeconds} />
      <Divider />
      <PauseMeasurement name="pauseRatio" value={measurements.pauseRatio} />
      <Divider />
      <ReadingMeasurement measurements={measurements} language={language} />
      {needsCombinationNote(measurements) && <Notice message={t('voice.measurements.combined')} />}
    </Card>
  );
}
