import { SPOKEN_VOICE_PARTS } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ButtonRow, RowGroup, Text } from '@/components';
import { usePlayback } from './usePlayback';

function PartRow({ part, durationSeconds, isPlaying, onToggle, onRepeat }) {
  const { t } = useTranslation();
  const name = t(`voice.parts.${part}.name`);
  const getLabelProps = (label) => ({ label, accessibilityLabel: `${label}, ${name}` });

  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text isBold>{name}</Text>
        <Text variant="secondary" color="gray">
          {durationSeconds
            ? t('voice.seconds', { seconds: Math.round(durationSeconds) })
            : t('voice.skipped')}
        </Text>
      </View>
      <ButtonRow>
        {durationSeconds && (
          <Button
            variant="secondary"
            icon={isPlaying ? 'stop' : 'play'}
            {...getLabelProps(t(isPlaying ? 'voice.review.stop' : 'voice.review.play'))}
            onPress={onToggle}
          />
        )}
        <Button
          variant="text"
          icon="mic"
          className="min-h-14 bg-purple-50"
          {...getLabelProps(t(durationSeconds ? 'voice.review.repeat' : 'voice.review.record'))}
          onPress={onRepeat}
        />
      </ButtonRow>
    </View>
  );
}

export function RecordedParts({ draft, onRepeat }) {
  const { playingPart, togglePart } = usePlayback(draft.id);
  return (
    <RowGroup>
      {SPOKEN_VOICE_PARTS.map((part) => (
        <PartRow
          key={part}
          part={part}
          durationSeconds={draft.secondsByPart[part]}
          isPlaying={part === playingPart}
          onToggle={() => togglePart(part)}
          onRepeat={() => onRepeat(part)}
        />
      ))}
    </RowGroup>
  );
}
