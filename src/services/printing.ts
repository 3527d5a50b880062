import type { Size } from '@/lib/geometry';

/** In points. */
export interface Paper extends Size {
  margin: number;
}

export interface PrintingService {
  /** Resolves also if the print dialog was cancelled. */
  printHtml(html: string, paper: Paper): Promise<void>;
}
