import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AlertText } from './AlertText';
import { AppText } from './AppText';

interface FormFieldProps {
  label: string;
  error?: string | null;
  errorTestID?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control with its label above and its error beneath. */
export function FormField({
  label,
  error,
  errorTestID,
  style,
  children,
}: FormFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="inkMuted">
        {label}
      </AppText>
      {children}
      {error ? <AlertText testID={errorTestID}>{error}</AlertText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
