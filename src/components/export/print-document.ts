import type { Language } from '@/constants/preferences';
import type { Paper } from '@/services';

/** Letter and A4, in points. */
export const PAPER_SIZES: Record<Language, Paper> = {
  en: { width: 612, height: 792, margin: 24 },
  ko: { width: 595, height: 842, margin: 24 },
};

/** Returns a self-contained one-page document. It contains no user text, only the image. */
export function buildPrintDocument(pngBase64: string, paper: Paper): string {
  return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>Stickside</title><style>
@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }
body { margin: 0; }
img { display: block; width: 100%; }
</style></head><body><img alt="" src="data:image/png;base64,${pngBase64}"></body></html>`;
}
