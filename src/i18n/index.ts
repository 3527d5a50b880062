import { memoize } from 'es-toolkit/function/memoize';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/constants/preferences';

import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, ko: { translation: ko } },
  // Strings are rendered as React Native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Caches the strings that take no options, because a list looks up the same keys in every row. */
function createTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language) as (key: string, options?: object) => string;
  const translateKey = memoize((key: string) => translate(key));
  return ((key: string, options?: object) =>
    options ? translate(key, options) : translateKey(key)) as TFunction;
}

export const TRANSLATORS: Record<Language, TFunction> = {
  en: createTranslator('en'),
  ko: createTranslator('ko'),
};

export function resolveLanguage(languageCode: string | null): Language {
  return languageCode === 'ko' ? 'ko' : 'en';
}
