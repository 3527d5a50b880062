import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { Text, type StyleProp, type TextStyle } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { estimateTextWidth, truncateToWidth } from '@/lib/text';

const LINE_HEIGHT_EM = 1.25;
const MIN_SHRINK_FACTOR = 0.6;

interface GraphicTextProps {
  text: string;
  size: number;
  color?: string;
  isHeavy?: boolean;
  /** Fits the text on one line of this width, by shrinking it and then truncating it. */
  maxWidth?: number;
  style?: StyleProp<TextStyle>;
}

/** Text that is part of a drawing: it scales with the drawing and ignores the theme and font scale. */
export function GraphicText({
  text,
  size,
  color,
  isHeavy,
  maxWidth,
  style,
}: GraphicTextProps): ReactElement {
  const fontSize = maxWidth
    ? clamp(maxWidth / (estimateTextWidth(text) + 0.1), size * MIN_SHRINK_FACTOR, size)
    : size;
  const fontFamily = isHeavy ? FONT_FAMILIES.heavy : FONT_FAMILIES.semibold;
  return (
    <Text
      allowFontScaling={false}
      selectable={false}
      style={[
        {
          fontFamily,
          fontSize,
          lineHeight: size * LINE_HEIGHT_EM,
          color: color ?? FIXED_COLORS.white,
        },
        style,
      ]}
    >
      {maxWidth ? truncateToWidth(text, maxWidth / fontSize) : text}
    </Text>
  );
}
