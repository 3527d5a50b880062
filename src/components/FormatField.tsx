import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/use-language';
import { listFormats, resolveVariant, type Format, type Variant } from '@/lacrosse/formats';

import { ChipGroup } from './ChipGroup';

export function FormatField({
  variant,
  onChange,
}: {
  variant: Variant;
  onChange: (format: Format) => void;
}): ReactElement {
  const t = useTranslator();
  return (
    <ChipGroup
      label={t('team.format')}
      options={listFormats(variant.mode)}
      value={resolveVariant(variant).format}
      onChange={onChange}
      getLabel={(format) => t(`formats.${format}`)}
      testID="format"
    />
  );
}
