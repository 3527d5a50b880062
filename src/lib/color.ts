import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { FIXED_COLORS } from '@/constants/colors';

extend([a11yPlugin]);

export function isReadableOn(foreground: string, background: string): boolean {
  return colord(foreground).isReadable(background);
}

/** Returns white or black, whichever reaches a 4.5:1 contrast ratio against `color`. */
export function getContrastColor(color: string): string {
  return isReadableOn(FIXED_COLORS.white, color) ? FIXED_COLORS.white : FIXED_COLORS.black;
}

/** Returns `text` as lowercase #rrggbb, or null if it is not a six-digit hex colour. */
export function parseHexColor(text: string): string | null {
  const match = /^#?([0-9a-f]{6})$/i.exec(text.trim());
  return match ? `#${match[1].toLowerCase()}` : null;
}
