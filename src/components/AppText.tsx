import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses fixed-width digits, so that a changing number does not shift. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  isTabular,
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
      {...props}
    />
  );
}

const useColorStyles = createThemedStyles((colors) =>
  StyleSheet.create(mapValues(colors, (color) => ({ color }))),
);

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
