export const LIGHT_COLORS = {
  surface: '#ffffff',
  surfaceMuted: '#f8fafc',
  fill: '#f1f5f9',
  outline: '#e2e8f0',
  ink: '#0f172a',
  inkMuted: '#64748b',
  onInk: '#ffffff',
  accent: '#166534',
  positive: '#047857',
  positiveFill: '#ecfdf5',
  negative: '#b91c1c',
  negativeFill: '#fef2f2',
  warning: '#92400e',
  warningFill: '#fef3c7',
  chartMuted: '#8492a6',
  scrim: 'rgba(15, 23, 42, 0.4)',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  surface: '#0f172a',
  surfaceMuted: '#151f35',
  fill: '#1e293b',
  outline: '#334155',
  ink: '#f8fafc',
  inkMuted: '#a3b1c6',
  onInk: '#0f172a',
  accent: '#4ade80',
  positive: '#6ee7b7',
  positiveFill: '#06382c',
  negative: '#fca5a5',
  negativeFill: '#451a1f',
  warning: '#fcd34d',
  warningFill: '#3f2d0c',
  chartMuted: '#74839a',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Colours of the field, the brand and exported images, which do not follow the theme. */
export const FIXED_COLORS = {
  white: '#ffffff',
  black: '#000000',
  brand: '#14532d',
  brandDark: '#0a2e19',
  brandLight: '#bbf7d0',
  apron: '#1c6436',
  turf: '#237a42',
  turfStripe: '#27834a',
  fieldLine: 'rgba(255, 255, 255, 0.85)',
  fieldTint: 'rgba(255, 255, 255, 0.45)',
  fieldShade: 'rgba(6, 32, 17, 0.72)',
  jerseyEdge: '#64748b',
  goal: '#fb923c',
  cone: '#f97316',
  highlight: '#fde047',
  opponent: '#b91c1c',
};

export const INK_COLORS = {
  white: '#ffffff',
  yellow: '#fde047',
  blue: '#7dd3fc',
  black: '#0f172a',
};

/** Fills for role letters. Each has a contrast ratio above 4.5:1 against white. */
export const ROLE_COLORS = { A: '#be123c', M: '#1d4ed8', D: '#047857', G: '#a16207' };

export const JERSEY_COLORS = {
  white: '#ffffff',
  silver: '#cbd5e1',
  black: '#111827',
  navy: '#1e2a5a',
  blue: '#1d4ed8',
  sky: '#7dd3fc',
  teal: '#0f766e',
  green: '#14532d',
  gold: '#facc15',
  orange: '#ea580c',
  red: '#dc2626',
  maroon: '#7f1d1d',
  pink: '#f472b6',
  purple: '#6b21a8',
};
