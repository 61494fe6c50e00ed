import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading, Text } from '@/components';

function LegendItem({ label, className }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-3.5 w-3.5 rounded ${className}`} />
      <Text variant="caption" color="gray">
        {label}
      </Text>
    </View>
  );
}

/** The picture description from its first word to its last, with each pause marked. */
export function TimelineCard({ timeline }) {
  const { t } = useTranslation();
  const { pauses } = timeline;
  const totalSeconds = timeline.end - timeline.start;
  const longestSeconds = Math.max(...pauses.map(({ start, end }) => end - start));
  const formatPercent = (seconds) => `${(100 * seconds) / totalSeconds}%`;

  return (
    <Card>
      <Heading
        title={t('voice.timeline.title')}
        description={t('voice.timeline.summary', {
          pauseCount: pauses.length,
          longestSeconds: longestSeconds.toFixed(1),
        })}
      />
      <View aria-hidden className="gap-2">
        <View className="h-12 overflow-hidden rounded-xl bg-purple-600">
          {pauses.map(({ start, end }) => (
            <View
              key={start}
              className="absolute h-full bg-amber-200"
              style={{
                left: formatPercent(start - timeline.start),
                width: formatPercent(end - start),
              }}
            />
          ))}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-4">
          <LegendItem label={t('voice.timeline.speech')} className="bg-purple-600" />
          <LegendItem label={t('voice.timeline.pause')} className="bg-amber-200" />
          <Text variant="caption" color="gray" className="grow text-right">
            {t('voice.timeline.total', { seconds: Math.round(totalSeconds) })}
          </Text>
        </View>
      </View>
    </Card>
  );
}
