import { HomeScreen } from './HomeScreen';

export const homeFeature = { tabScreens: { HomeTab: HomeScreen } };
