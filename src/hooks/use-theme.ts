import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** The system's text size setting, as a factor. */
export const FontScaleContext = createContext(1);

/** Returns a hook that yields `createStyles` evaluated for the current colour scheme. */
export function createThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = { light: createStyles(LIGHT_COLORS), dark: createStyles(DARK_COLORS) };
  return () => stylesByScheme[use(ColorSchemeContext)];
}

export const useColors = createThemedStyles((colors) => colors);
