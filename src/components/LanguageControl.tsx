import type { ReactElement } from 'react';

import { LANGUAGES, type Language } from '@/constants/preferences';
import { useLanguage, useTranslator } from '@/hooks/use-language';

import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' };

export function LanguageControl({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  return (
    <FormField label={t('settings.language')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES}
        value={language}
        onChange={onChange}
        getLabel={(option) => LANGUAGE_NAMES[option]}
        testID="language"
      />
    </FormField>
  );
}
