import * as Speech from 'expo-speech';

const VOICE_LOCALES = { ko: 'ko-KR', en: 'en-US' };
const SPEECH_RATE = 0.9;
// Android refuses an utterance of over 4,000 characters.
const UTTERANCE_PATTERN = /[^]{1,3000}(?:\s|$)|[^]{1,3000}/g;

export function createSpeech() {
  return {
    /** Calls `onEnd` when the speech finishes, is stopped or fails. */
    async speak(text, { language, onEnd }) {
      await Speech.stop();
      const utterances = text.match(UTTERANCE_PATTERN) ?? [];
      utterances.forEach((utterance, index) => {
        Speech.speak(utterance, {
          language: VOICE_LOCALES[language],
          rate: SPEECH_RATE,
          onDone: index === utterances.length - 1 ? onEnd : undefined,
          onStopped: onEnd,
          onError: onEnd,
        });
      });
    },
    stop: () => Speech.stop(),
  };
}
