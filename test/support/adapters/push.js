import { createPreviewPush } from '@/dev/adapters/push';

export function createMockPush(initialState) {
  return { ...createPreviewPush(initialState), unregister: jest.fn(async () => {}) };
}
