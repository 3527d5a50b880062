import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/use-language';
import { parseInteger } from '@/lib/text';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';
import { Input } from './TextField';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  testID: string;
}

/** An integer that can be stepped or typed. Typed text outside the range is clamped to it. */
export function Stepper({ label, value, min, max, onChange, testID }: StepperProps): ReactElement {
  const t = useTranslator();
  const [isCleared, setIsCleared] = useState(false);

  function setValue(newValue: number): void {
    setIsCleared(false);
    onChange(clamp(newValue, min, max));
  }

  function handleText(text: string): void {
    const typedValue = parseInteger(text, 0, Infinity);
    if (typedValue !== null) setValue(typedValue);
    else if (text === '') setIsCleared(true);
  }

  return (
    <View style={layout.row}>
      <AppText variant="strong" numberOfLines={2} style={layout.fill}>
        {label}
      </AppText>
      <IconButton
        isRepeatable
        icon="remove"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => setValue(value - 1)}
        testID={`${testID}-decrease`}
      />
      <Input
        label={label}
        value={isCleared ? '' : String(value)}
        onChangeText={handleText}
        onBlur={() => setIsCleared(false)}
        inputMode="numeric"
        selectTextOnFocus
        testID={testID}
        style={styles.input}
      />
      <IconButton
        isRepeatable
        icon="add"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => setValue(value + 1)}
        testID={`${testID}-increase`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { width: 56, minHeight: 44, paddingHorizontal: 0, textAlign: 'center' },
});
