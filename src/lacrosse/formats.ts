import { MINUTE_MS } from '@/lib/dates';

export const MODES = ['men', 'women'] as const;
export type Mode = (typeof MODES)[number];

export const ROLES = ['A', 'M', 'D', 'G'] as const;
export type Role = (typeof ROLES)[number];

export const FORMATS = ['full', '10v10', '8v8', '7v7', '6v6', 'sixes', '4v4'] as const;
export type Format = (typeof FORMATS)[number];

/** Selects a field, a side size, a formation set and a penalty table. */
export interface Variant {
  mode: Mode;
  format: Format;
}

export interface Timing {
  periodCount: number;
  periodMs: number;
  overtimeMs: number;
}

export const MAX_PERIOD_COUNT = 6;
export const MAX_PERIOD_MINUTES = 60;

interface FormatRules {
  hasGoalie: boolean;
  /** If true, every outfield player matches every outfield slot. */
  isPositionless: boolean;
  timing: Timing;
}

function createRules(
  periodCount: number,
  periodMinutes: number,
  overrides: Partial<FormatRules> = {},
): FormatRules {
  const timing = { periodCount, periodMs: periodMinutes * MINUTE_MS, overtimeMs: 4 * MINUTE_MS };
  return { hasGoalie: true, isPositionless: false, timing, ...overrides };
}

const MENS_RULES: Record<Format, FormatRules> = {
  full: createRules(4, 12),
  '10v10': createRules(4, 12),
  '8v8': createRules(4, 10),
  '7v7': createRules(4, 10),
  '6v6': createRules(4, 10),
  sixes: createRules(4, 8, { isPositionless: true }),
  '4v4': createRules(2, 12, { isPositionless: true, hasGoalie: false }),
};

const FORMAT_RULES: Record<Mode, Record<Format, FormatRules>> = {
  men: MENS_RULES,
  women: {
    ...MENS_RULES,
    '10v10': createRules(4, 15),
    '4v4': createRules(4, 6, { isPositionless: true, hasGoalie: false }),
  },
};

export function getFormatRules({ mode, format }: Variant): FormatRules {
  return FORMAT_RULES[mode][format];
}

/** Maps men's 10v10 to full field, of which it is an alias. */
export function resolveVariant({ mode, format }: Variant): Variant {
  return { mode, format: mode === 'men' && format === '10v10' ? 'full' : format };
}

export function isSameVariant(first: Variant, second: Variant): boolean {
  return (
    first.mode === second.mode && resolveVariant(first).format === resolveVariant(second).format
  );
}

export function listFormats(mode: Mode): Format[] {
  return FORMATS.filter((format) => resolveVariant({ mode, format }).format === format);
}

export function mapRoles<Value>(getValue: (role: Role) => Value): Record<Role, Value> {
  return { A: getValue('A'), M: getValue('M'), D: getValue('D'), G: getValue('G') };
}
