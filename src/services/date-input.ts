import type { ReactElement } from 'react';

import type { Language } from '@/constants/preferences';

export interface DateInputProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  label: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  testID: string;
  /** Renders the app's own field, for platforms whose picker is a dialog. */
  renderField: (onPress: () => void) => ReactElement;
}
