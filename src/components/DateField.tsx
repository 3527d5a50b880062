import { use, type ReactElement } from 'react';

import { useLanguage, useTranslator } from '@/hooks/use-language';
import { useServices } from '@/hooks/use-services';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { formatDate } from '@/i18n/date-labels';
import type { DateInputProps } from '@/services';

import { Button } from './Button';
import { FormField } from './FormField';
import { layout } from './layout-styles';

export function DateField(
  props: Pick<DateInputProps, 'mode' | 'value' | 'onChange' | 'label' | 'testID'>,
): ReactElement {
  const t = useTranslator();
  const { DateInput } = useServices();
  const isDate = props.mode === 'date';
  return (
    <FormField label={props.label} style={layout.fill}>
      <DateInput
        {...props}
        language={useLanguage()}
        colorScheme={use(ColorSchemeContext)}
        renderField={(onPress) => (
          <Button
            variant="secondary"
            icon={isDate ? 'calendar-outline' : 'time-outline'}
            label={formatDate(t, props.value, isDate ? 'date' : 'time')}
            onPress={onPress}
            testID={props.testID}
          />
        )}
      />
    </FormField>
  );
}
