import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Speaks `text`. Speech stops when `text` changes, or the screen loses focus or unmounts. */
export function ReadAloudButton({ text, language }) {
  const { t, i18n } = useTranslation();
  const { speech } = useAdapters();
  const isFocused = useIsFocused();
  const isStacked = useIsStackedLayout();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const label = t(isSpeaking ? 'common.stopReading' : 'common.readAloud');

  useEffect(() => () => void speech.stop(), [speech, text, isFocused]);

  function toggleSpeech() {
    setIsSpeaking(!isSpeaking);
    if (isSpeaking) speech.stop();
    else
      speech.speak(text, {
        language: language ?? i18n.language,
        onEnd: () => setIsSpeaking(false),
      });
  }

  return (
    <Touchable
      label={label}
      onPress={toggleSpeech}
      className="flex-row items-center gap-1.5 rounded-full bg-white px-3.5"
    >
      <Icon name={isSpeaking ? 'stop' : 'volume-high'} size={20} color="purple" />
      {!isStacked && (
        <Text variant="secondary" isBold>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
