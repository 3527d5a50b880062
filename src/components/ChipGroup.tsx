import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { FormField } from './FormField';
import { layout } from './layout-styles';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  getLabel: (value: Value) => string;
  /** Each option gets the id `<testID>-<value>`. */
  testID?: string;
}

/** A labelled single choice whose options wrap. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  getLabel,
  testID,
}: ChoiceProps<Value>): ReactElement {
  return (
    <FormField label={label}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            testID={testID && `${testID}-${option}`}
          />
        ))}
      </View>
    </FormField>
  );
}
