// Hermes has no Intl.PluralRules, which i18next needs for the Arabic plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/store/api/generated';

import * as areas from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

function collectMessages(language: Language) {
  const entries = Object.entries(areas).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ar',
  resources: { ar: collectMessages('ar'), en: collectMessages('en') },
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
