import type { Size } from '@/lib/geometry';

export interface PrintingService {
  /** `paper` is in points. Resolves also if the print dialog was cancelled. */
  printHtml(html: string, paper: Size): Promise<void>;
}
