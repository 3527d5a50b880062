import type { Language } from '@/constants/preferences';
import type { Size } from '@/lib/geometry';

/** Letter and A4, in points. */
export const PAPER_SIZES: Record<Language, Size> = {
  en: { width: 612, height: 792 },
  ko: { width: 595, height: 842 },
};

/** Returns a self-contained one-page document. It contains no user text, only the image. */
export function buildPrintDocument(pngBase64: string, paper: Size): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>Stickside</title><style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: 24pt; }
body { margin: 0; }
img { display: block; width: 100%; }
</style></head><body><img alt="" src="data:image/png;base64,${pngBase64}"></body></html>`;
}
