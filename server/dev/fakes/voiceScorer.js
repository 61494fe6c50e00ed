export function createFakeVoiceScorer() {
  return {};
}
