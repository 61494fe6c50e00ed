export async function createDevVoiceScorer() {
  return {};
}
