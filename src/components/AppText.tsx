import { mapValues } from 'es-toolkit/object/mapValues';
import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { createThemedStyles, FontScaleContext } from '@/hooks/use-theme';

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
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  // Scaled here because Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
  const scale = Math.min(use(FontScaleContext), maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scaledStyle = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[
        styles[variant],
        scaledStyle,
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
