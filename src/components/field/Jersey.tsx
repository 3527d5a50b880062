import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';
import type { Pattern, Uniform } from '@/lacrosse/uniform';
import { getContrastColor, isReadableOn } from '@/lib/color';

import { GraphicText } from './GraphicText';

/** In a 100 × 100 box: the wide shoulders and short sleeves of a jersey worn over pads. */
export const JERSEY_OUTLINE =
  'M36 8Q50 14 64 8L80 13Q87 15 90 22L99 45L83 52L79 44V93H21V44L17 52L1 45L10 22Q13 15 20 13Z';

const COLLAR_AND_CUFFS =
  'M36 8Q50 14 64 8L66 8.6L50 26L34 8.6ZM96.7 39L99 45L83 52L80.2 46.3ZM3.3 39L19.8 46.3L17 52L1 45Z';

/** Each shape lies inside the outline, so no clip path is needed. */
const PATTERN_PATHS: Record<Pattern, string> = {
  solid: '',
  vstripes: 'M25 11.5L35 8.3V93H25ZM45 11H55V93H45ZM65 8.3L75 11.5V93H65Z',
  hstripe: 'M21 38H79V74H21Z',
  sash: 'M66 8.6L80 13L79 34L37 93H21V72Z',
  hoops: 'M21 30H79V40H21ZM21 51H79V61H21ZM21 72H79V82H21Z',
  halves: 'M50 11Q57 11 64 8L80 13Q87 15 90 22L99 45L83 52L79 44V93H50Z',
};

/** Returns the colour of a panel behind the number, or null if the number is readable without one. */
function getPanelColor({ pattern, primary, secondary, numberColor }: Uniform): string | null {
  const backgrounds = [
    pattern === 'hstripe' ? secondary : primary,
    pattern === 'solid' ? primary : secondary,
  ];
  if (backgrounds.every((color) => isReadableOn(numberColor, color))) return null;
  return (
    [primary, secondary].find((color) => isReadableOn(numberColor, color)) ??
    getContrastColor(numberColor)
  );
}

interface JerseyProps {
  uniform: Uniform;
  size: number;
  label?: string | number;
}

export function Jersey({ uniform, size, label }: JerseyProps): ReactElement {
  const panelColor = label === undefined ? null : getPanelColor(uniform);
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
        <Path
          d={JERSEY_OUTLINE}
          fill={uniform.primary}
          stroke={FIXED_COLORS.jerseyEdge}
          strokeWidth={Math.min(2, 200 / size)}
          strokeLinejoin="round"
        />
        <Path d={PATTERN_PATHS[uniform.pattern] + COLLAR_AND_CUFFS} fill={uniform.secondary} />
        {panelColor && <Rect x={23} y={36} width={54} height={40} rx={7} fill={panelColor} />}
      </Svg>
      {label !== undefined && (
        <GraphicText
          text={String(label)}
          size={size * 0.39}
          color={uniform.numberColor}
          isHeavy
          style={[styles.number, { top: size * 0.316 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', left: 0, right: 0, textAlign: 'center' },
});
