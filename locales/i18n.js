import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import ko from './ko';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { ko: { translation: ko }, en: { translation: en } },
  lng: 'ko',
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false },
});

/** Applies the language setting: `ko`, `en` or `system`. */
export function applyLanguage(languageSetting) {
  const deviceLanguage = getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  const language = languageSetting === 'system' ? deviceLanguage : languageSetting;
  if (language !== i18n.language) i18n.changeLanguage(language);
}
