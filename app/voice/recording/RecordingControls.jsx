import { VOICE_METHOD } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice, Text } from '@/components';
import { LevelMeter } from './LevelMeter';

const ERRORS_BY_PHASE = {
  interrupted: { code: 'recording_interrupted' },
  failed: { code: 'recording_failed' },
};

/** Stands where the finish button will appear, and fills up until the part is long enough. */
function MinimumCountdown({ part, durationSeconds, minSeconds }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 justify-center overflow-hidden rounded-2xl bg-purple-200">
      <View
        className="absolute h-full bg-purple-300"
        style={{ width: `${(100 * durationSeconds) / minSeconds}%` }}
      />
      <Text isBold className="px-4 py-2 text-center">
        {t(`voice.parts.${part}.countdown`, { seconds: Math.ceil(minSeconds - durationSeconds) })}
      </Text>
    </View>
  );
}

export function RecordingControls({
  part,
  phase,
  durationSeconds,
  levelsDb,
  startRecording,
  finishRecording,
}) {
  const { t } = useTranslation();
  const { minSeconds } = VOICE_METHOD.durations[part];

  if (phase !== 'recording') {
    return (
      <>
        <ErrorNotice error={ERRORS_BY_PHASE[phase]} />
        <Button
          icon="mic"
          label={t(`voice.parts.${part}.start`)}
          isLoading={phase === 'busy'}
          onPress={startRecording}
        />
      </>
    );
  }
  return (
    <>
      <LevelMeter
        durationSeconds={durationSeconds}
        levelsDb={levelsDb}
        expectsSpeech={part !== 'ambientAudio'}
      />
      {durationSeconds < minSeconds ? (
        <MinimumCountdown part={part} durationSeconds={durationSeconds} minSeconds={minSeconds} />
      ) : (
        <Button icon="stop" label={t(`voice.parts.${part}.finish`)} onPress={finishRecording} />
      )}
    </>
  );
}
