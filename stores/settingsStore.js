import { createDeviceStore } from './deviceStore';

export const TEXT_SCALES = { regular: 1, large: 1.25, largest: 1.5 };

export const useSettingsStore = createDeviceStore({
  name: 'settings',
  version: 1,
  initialState: { language: 'system', textScale: 1 },
});
