import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateInputProps } from '@/services';

export function DeviceDateInput({
  mode,
  value,
  onChange,
  label,
  language,
  colorScheme,
  testID,
  renderField,
}: DateInputProps): ReactElement {
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };
  if (Platform.OS === 'android') return renderField(() => DateTimePickerAndroid.open(pickerProps));
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={language}
      themeVariant={colorScheme}
      accessibilityLabel={label}
      testID={testID}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
