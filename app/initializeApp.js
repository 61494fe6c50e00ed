import { onlineManager } from '@tanstack/react-query';
import { applyLanguage } from '@/locales/i18n';
import { configureApiClient } from '@/services/apiClient';
import { clearCredentials, restoreCredentials, useAuthStore } from '@/stores/authStore';
import { hydrateDeviceStore } from '@/stores/deviceStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** Connects the stores and the API client to `adapters`. It needs no network. */
export async function initializeApp({ apiUrl, crashReporter, network, secureStore, storage }) {
  hydrateDeviceStore(useSettingsStore, storage, crashReporter.reportError);
  applyLanguage(useSettingsStore.getState().language);
  useSettingsStore.subscribe(({ language }) => applyLanguage(language));

  onlineManager.setEventListener(network.subscribe);
  configureApiClient({
    baseUrl: apiUrl,
    getToken: () => useAuthStore.getState().token,
    onUnauthorized: () => clearCredentials(secureStore),
  });

  hydrateDeviceStore(useAuthStore, storage, crashReporter.reportError);
  await restoreCredentials(secureStore);
}
