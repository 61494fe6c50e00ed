export function CardVoiceResult() {
  return null;
}
