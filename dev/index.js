import './preview.css';
import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { queryClient } from '@/services/queryClient';
import { useSettingsStore } from '@/stores/settingsStore';
import { createPreviewAdapters } from './adapters';

const adapters = createPreviewAdapters();

// Flow tests and the screenshot script drive the preview through this object.
globalThis.preview = { adapters, navigationRef, queryClient, settingsStore: useSettingsStore };

registerRootComponent(() => <App adapters={adapters} />);
