import type { PrintingService } from '@/services';

const FRAME_ID = 'print-frame';

export const browserPrinting: PrintingService = {
  printHtml(html) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      hidden: true,
    });
    return new Promise((resolve) => {
      frame.onload = () => resolve(frame.contentWindow?.print());
      document.body.append(frame);
    });
  },
};
