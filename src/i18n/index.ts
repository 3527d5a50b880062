// Hermes has no Intl.PluralRules, without which i18next falls back to English for a count of 1.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/constants/preferences';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, ko: { translation: ko } },
  // Strings are rendered as React Native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}
