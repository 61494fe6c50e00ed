import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { fontFamilies } from '@/constants/theme';
import { applyLanguage } from '@/locales/i18n';
import { queryClient } from '@/services/queryClient';
import { useSettingsStore } from '@/stores/settingsStore';
import { AppProviders } from './AppProviders';
import { CrashScreen } from './errors/CrashScreen';
import { ErrorBoundary } from './errors/ErrorBoundary';
import { subscribeToUnexpectedErrors } from './errors/queryErrors';
import { initializeApp } from './initializeApp';
import { RootNavigator } from './navigation/RootNavigator';

const FONTS = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fontFamilies.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};

SplashScreen.preventAutoHideAsync();

function handleAppStateChange(state) {
  focusManager.setFocused(state === 'active');
  // Android keeps the app running when the system language changes.
  applyLanguage(useSettingsStore.getState().language);
}

function AppContent({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isInitialized, setIsInitialized] = useState(false);
  const [initializationError, setInitializationError] = useState(null);
  const isReady = isInitialized && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    initializeApp(adapters).then(() => setIsInitialized(true), setInitializationError);
  }, [adapters]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (initializationError) throw initializationError;
  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      <RootNavigator />
    </AppProviders>
  );
}

function renderCrashScreen(remountApp) {
  function restartApp() {
    // A cached response can be what caused the crash.
    queryClient.clear();
    remountApp();
  }
  return <CrashScreen onRestart={restartApp} />;
}

export function App({ adapters }) {
  const { reportError } = adapters.crashReporter;

  useEffect(() => subscribeToUnexpectedErrors(reportError), [reportError]);

  function handleCrash(error) {
    reportError(error);
    SplashScreen.hideAsync();
  }

  return (
    <>
      <StatusBar style="dark" />
      <ErrorBoundary onError={handleCrash} renderFallback={renderCrashScreen}>
        <AppContent adapters={adapters} />
      </ErrorBoundary>
    </>
  );
}
