const MINUS_SIGN = '\u2212';
const FIRST_FULL_WIDTH_CODE_POINT = 0x1100;
const MAX_FILE_NAME_LENGTH = 60;
const EMOJI_PATTERN = /[\u{1F000}-\u{1FAFF}\u2600-\u27BF\u2B50]|\uFE0F|\u200D/gu;

/** Trims, collapses whitespace and normalises to NFC, so that a Hangul syllable is one code point. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function removeEmoji(text: string): string {
  return text.replace(EMOJI_PATTERN, '');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function sliceCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

function estimateGlyphWidth(character: string): number {
  if (character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT || /[mwMW]/.test(character))
    return 0.9;
  if (/[ijlrtfI .,'-]/.test(character)) return 0.33;
  return /[A-Z0-9]/.test(character) ? 0.68 : 0.58;
}

/** Estimates the rendered width of `text` in em. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + estimateGlyphWidth(character), 0);
}

/** Truncates to `maxWidth` em. Image capture ignores the ellipsis of `numberOfLines`. */
export function truncateToWidth(text: string, maxWidth: number): string {
  if (estimateTextWidth(text) <= maxWidth) return text;
  const characters = Array.from(text);
  while (characters.length > 1 && estimateTextWidth(`${characters.join('')}…`) > maxWidth) {
    characters.pop();
  }
  return `${characters.join('').trimEnd()}…`;
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `${MINUS_SIGN}${-value}`;
}

/** Formats `part / total` with one decimal, rounding half up. A zero `total` gives an em dash. */
export function formatPercentage(part: number, total: number): string {
  return total === 0 ? '—' : `${formatAverage(part * 100, total)}%`;
}

/** Formats `total / count` with one decimal, rounding half up. A zero `count` gives an em dash. */
export function formatAverage(total: number, count: number): string {
  return count === 0 ? '—' : (Math.round((total * 10) / count) / 10).toFixed(1);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the integer in `text`, or null if it is not an integer from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
  const digits = text.normalize('NFKC').trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max ? value : null;
}

/** Replaces path separators, URI delimiters and control characters in `title`. */
export function buildFileName(title: string, extension: string): string {
  const stem = sliceCodePoints(normalizeText(title), MAX_FILE_NAME_LENGTH)
    .replace(/[^\p{L}\p{N}]+/gu, '-')
    .replace(/^-|-$/g, '');
  return `${stem || 'Stickside'}.${extension}`;
}
