import { reloadAppAsync } from 'expo';
import { DevSettings } from 'react-native';

import { deviceServices } from '@/device';
import type { PurchaseResult, Services } from '@/services';

import { createLocalAds } from './local-ads';
import { createLocalBilling } from './local-billing';
import { loadSample } from './sample';

const PURCHASE_RESULTS: PurchaseResult[] = ['purchased', 'cancelled', 'failed', 'unavailable'];

let purchaseResult: PurchaseResult = 'purchased';

DevSettings.addMenuItem('Load sample club', async () => {
  await loadSample(await deviceServices.database.open(), 'club');
  await reloadAppAsync();
});

for (const result of PURCHASE_RESULTS) {
  DevSettings.addMenuItem(`Billing answers: ${result}`, () => {
    purchaseResult = result;
  });
}

export const services: Services = {
  ...deviceServices,
  ads: createLocalAds(() => 'loaded'),
  billing: createLocalBilling(() => purchaseResult),
};
