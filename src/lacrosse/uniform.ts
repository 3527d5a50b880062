import { JERSEY_COLORS } from '@/constants/colors';

export const PATTERNS = ['solid', 'vstripes', 'hstripe', 'sash', 'hoops', 'halves'] as const;
export type Pattern = (typeof PATTERNS)[number];

export const PRESET_KEYS = [
  'harbor',
  'summit',
  'ironworks',
  'prairie',
  'tidewater',
  'capital',
  'ember',
  'glacier',
] as const;
type PresetKey = (typeof PRESET_KEYS)[number];

export interface Uniform {
  presetKey: PresetKey | null;
  pattern: Pattern;
  primary: string;
  secondary: string;
  numberColor: string;
}

const { white, black, navy, sky, teal, gold, orange, red, maroon, purple } = JERSEY_COLORS;

export const UNIFORM_PRESETS: (Uniform & { presetKey: PresetKey })[] = [
  { presetKey: 'harbor', pattern: 'solid', primary: white, secondary: navy, numberColor: navy },
  { presetKey: 'summit', pattern: 'hstripe', primary: navy, secondary: red, numberColor: white },
  {
    presetKey: 'ironworks',
    pattern: 'vstripes',
    primary: black,
    secondary: red,
    numberColor: white,
  },
  { presetKey: 'prairie', pattern: 'solid', primary: gold, secondary: maroon, numberColor: maroon },
  { presetKey: 'tidewater', pattern: 'hoops', primary: teal, secondary: navy, numberColor: white },
  { presetKey: 'capital', pattern: 'sash', primary: purple, secondary: gold, numberColor: white },
  { presetKey: 'ember', pattern: 'halves', primary: orange, secondary: black, numberColor: white },
  { presetKey: 'glacier', pattern: 'sash', primary: sky, secondary: white, numberColor: navy },
];

export const DEFAULT_UNIFORM: Uniform = UNIFORM_PRESETS[0];
