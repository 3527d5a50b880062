import { printAsync } from 'expo-print';

import type { PrintingService } from '@/services';

/** iOS rejects with this code when the print dialog is dismissed. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const devicePrinting: PrintingService = {
  async printHtml(html, { width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    try {
      await printAsync({ html, width, height, margins });
    } catch (error) {
      const isCancelled =
        error instanceof Error && 'code' in error && error.code === CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },
};
