import Ionicons from '@expo/vector-icons/Ionicons';
import { focusManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { fontFamilies } from '@/constants/theme';
import { AppProviders } from './AppProviders';
import { initializeApp } from './initializeApp';
import { RootNavigator } from './navigation/RootNavigator';

const FONTS = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [fontFamilies.bold]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
};

SplashScreen.preventAutoHideAsync();

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isInitialized, setIsInitialized] = useState(false);
  const isReady = isInitialized && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    initializeApp(adapters).then(() => setIsInitialized(true));
  }, [adapters]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="dark" />
      <RootNavigator />
    </AppProviders>
  );
}
