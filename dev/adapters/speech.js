export function createPreviewSpeech() {
  return {
    async speak(text, { language, onEnd }) {
      speechSynthesis.cancel();
      const utterance = new SpeechSynthesisUtterance(text);
      speechSynthesis.speak(
        Object.assign(utterance, { lang: language, onend: onEnd, onerror: onEnd }),
      );
    },
    stop: async () => speechSynthesis.cancel(),
  };
}
