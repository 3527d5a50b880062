import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/constants/preferences';
import { useLanguage } from '@/hooks/use-settings';

import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ko: '한국어' };

export function LanguageControl({
  onChange,
}: {
  onChange: (language: Language) => void;
}): ReactElement {
  const { t } = useTranslation();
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
