import type { ComponentProps, ReactElement } from 'react';

import { useTranslator } from '@/hooks/use-language';
import { describeViolation } from '@/i18n/labels';
import { validateName } from '@/lacrosse/names';

import { TextField } from './TextField';

interface NameFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** The error appears only after the first attempt to save. */
  isSubmitted: boolean;
}

export function NameField({ isSubmitted, ...props }: NameFieldProps): ReactElement {
  const t = useTranslator();
  const violation = isSubmitted ? validateName(props.value) : null;
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      error={violation && describeViolation(t, violation)}
      {...props}
    />
  );
}
