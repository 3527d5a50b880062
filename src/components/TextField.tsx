import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/hooks/use-theme';

import { FormField } from './FormField';

interface InputProps extends TextInputProps {
  label: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

/** Set no `maxLength`, and do not rewrite the value while typing: both break Korean composition. */
export function Input({ label, error, style, ...props }: InputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.inkMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        Boolean(error) && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function TextField({
  containerStyle,
  ...props
}: InputProps & { containerStyle?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <FormField
      label={props.label}
      error={props.error}
      errorTestID={props.testID && `${props.testID}-error`}
      style={containerStyle}
    >
      <Input {...props} />
    </FormField>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    input: {
      minHeight: 48,
      paddingHorizontal: SPACE.md,
      borderRadius: RADIUS.md,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surfaceMuted,
      color: colors.ink,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 15,
    },
    multiline: { minHeight: 96, paddingVertical: SPACE.md, textAlignVertical: 'top' },
    invalid: { borderColor: colors.negative },
  }),
);
