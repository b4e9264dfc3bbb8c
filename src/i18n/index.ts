import {createInstance} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';

import {en} from './en';
import {es} from './es';

export type Language = 'es' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof es};
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then chooses between `_one` and
// `_other`, which is correct for both languages.
i18n.use(initReactI18next).init({
  resources: {es: {translation: es}, en: {translation: en}},
  lng: 'es',
  fallbackLng: 'es',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: {escapeValue: false},
});

/** Returns the language that the app is displayed in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'es';
}
