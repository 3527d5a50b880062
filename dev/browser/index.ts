import { enableScreens } from 'react-native-screens';

import { i18n } from '@/i18n';
import type { ProductId, PurchaseResult, Services } from '@/services';

import { createLocalAds, type AdsBehavior } from '../local-ads';
import { createLocalBilling } from '../local-billing';
import { BrowserDateInput } from './BrowserDateInput';
import { createBrowserDatabase } from './database';
import { browserFiles, browserSharing, createBrowserPhotos } from './files';
import { browserPrinting } from './printing';
import { enableTouchPresses } from './touch-presses';
import './page.css';

const parameters = new URLSearchParams(window.location.search);

// Hides inactive tabs, as on a phone. Otherwise they stay in the tab order.
enableScreens();
enableTouchPresses();

// In a browser, view-shot clones the whole document. Images are rendered in a sheet, outside the root.
document.getElementById('root')?.setAttribute('data-html2canvas-ignore', '');

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

export const services: Services = {
  database: createBrowserDatabase(parameters.get('sample')),
  files: browserFiles,
  sharing: browserSharing,
  photos: createBrowserPhotos(parameters.get('photos') === 'denied'),
  printing: browserPrinting,
  DateInput: BrowserDateInput,
  // `?store=none` omits ads and billing, as the release entry does.
  ...(parameters.get('store') !== 'none' && {
    ads: createLocalAds(() =>
      navigator.onLine ? ((parameters.get('ads') ?? 'loaded') as AdsBehavior) : 'failed',
    ),
    billing: createLocalBilling(
      () =>
        navigator.onLine
          ? ((parameters.get('billing') ?? 'purchased') as PurchaseResult)
          : 'unavailable',
      parameters.getAll('owned') as ProductId[],
    ),
  }),
};
