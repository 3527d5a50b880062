import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@/constants/preferences';
import { i18n, resolveLanguage, TRANSLATORS } from '@/i18n';

export const LanguageContext = createContext<Language | null>(null);

/** The root error screen has no provider, and uses the language that was last set. */
export function useLanguage(): Language {
  return use(LanguageContext) ?? resolveLanguage(i18n.language);
}

/** A context read. The hook of react-i18next would subscribe and copy the instance per component. */
export function useTranslator(): TFunction {
  return TRANSLATORS[useLanguage()];
}
