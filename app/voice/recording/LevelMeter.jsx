import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Icon, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { LEVEL_COUNT } from './usePartRecorder';

const MIN_LEVEL_DB = -55;
const MAX_LEVEL_DB = -10;
const AUDIBLE_LEVEL_DB = -42;

function LevelBar({ levelDb }) {
  if (levelDb === undefined) return <View className="h-1 flex-1 rounded-full bg-purple-200" />;
  const fraction = (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB);
  return (
    <View
      className="max-h-full min-h-1 flex-1 rounded-full bg-purple-600"
      style={{ height: `${Math.max(fraction, 0) * 100}%` }}
    />
  );
}

function Waveform({ levelsDb, className }) {
  return (
    <View aria-hidden className={`h-10 flex-row items-center ${className}`}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <LevelBar key={index} levelDb={levelsDb[index]} />
      ))}
    </View>
  );
}

/** Reports a low level only after a full meter of it, so that a pause is not hurried. */
function LevelBadge({ levelsDb }) {
  const { t } = useTranslation();
  if (Math.max(...levelsDb) > AUDIBLE_LEVEL_DB)
    return <Badge tone="green" label={t('voice.recording.audible')} />;
  return (
    levelsDb.length === LEVEL_COUNT && <Badge tone="amber" label={t('voice.recording.inaudible')} />
  );
}

export function LevelMeter({ durationSeconds, levelsDb, expectsSpeech }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const timer = (
    <Text variant="heading" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
      {`0:${String(Math.floor(durationSeconds)).padStart(2, '0')}`}
    </Text>
  );

  if (isStacked) {
    return (
      <Card spacing="rows" className="flex-row items-center gap-3">
        <Icon name="radio-button-on" color="rose" />
        <Waveform levelsDb={levelsDb} className="flex-1 gap-px" />
        {timer}
      </Card>
    );
  }
  return (
    <Card spacing="none" className="gap-1.5 px-5 py-3">
      <Waveform levelsDb={levelsDb} className="gap-1" />
      <View className="flex-row items-center">
        <View className="flex-1">
          <Badge tone="rose" icon="radio-button-on" label={t('voice.recording.active')} />
        </View>
        {timer}
        <View className="flex-1 items-end">
          {expectsSpeech && <LevelBadge levelsDb={levelsDb} />}
        </View>
      </View>
    </Card>
  );
}
