import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const IOS_VOICE_LOCALES = { ko: 'ko-KR', en: 'en-US' };
const SPEECH_RATE = 0.9;
// Android refuses an utterance of over 4,000 characters.
const UTTERANCE_PATTERN = /[^]{1,3000}(?:\s|$)|[^]{1,3000}/g;

/** Android takes a bare language code. With a region, it falls back to the device's language. */
function getVoiceLanguage(language) {
  return Platform.OS === 'ios' ? IOS_VOICE_LOCALES[language] : language;
}

export function createSpeech() {
  return {
    /** Calls `onEnd` when the speech finishes, is stopped or fails. */
    async speak(text, { language, onEnd }) {
      await Speech.stop();
      const utterances = text.match(UTTERANCE_PATTERN) ?? [];
      utterances.forEach((utterance, index) => {
        Speech.speak(utterance, {
          language: getVoiceLanguage(language),
          rate: SPEECH_RATE,
          // The app's default audio session on iOS is muted by the silent switch.
          useApplicationAudioSession: false,
          onDone: index === utterances.length - 1 ? onEnd : undefined,
          onStopped: onEnd,
          onError: onEnd,
        });
      });
    },
    stop: () => Speech.stop(),
  };
}
