export function createMockSpeech() {
  return { speak: jest.fn(async () => {}), stop: jest.fn(async () => {}) };
}
